import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Pill } from '@/components/Pill';
import type { Interview } from '@/domain/interview/interview';
import { TEST_RULES } from '@/domain/questions/test-version';
import { useAnnouncement } from '@/hooks/use-announcement';
import { getInterviewBadge } from '@/lib/interview-badge';
import { colors, tones } from '@/theme/colors';

function getEncouragement({ status, correctCount, askedCount }: Interview): string {
  if (status === 'abandoned') {
    return 'Every answer helps.';
  }
  if (status === 'failed') {
    return 'Good effort. It gets easier.';
  }
  return correctCount === askedCount ? 'Excellent work!' : 'Well done!';
}

export function ScoreBanner({ interview }: { interview: Interview }): ReactNode {
  const { kind, status, testVersion, correctCount, askedCount } = interview;
  const { label } = getInterviewBadge(interview);
  const score = `${correctCount} of ${askedCount} correct`;
  useAnnouncement(`${label}. ${score}.`);

  return (
    <Banner pose={status === 'passed' ? 'success' : 'welcome'}>
      <AppText role="heading" variant="title" color={colors.onPrimary}>
        {label}
      </AppText>
      <AppText variant="subheading" color={colors.onPrimary}>
        {score}
      </AppText>
      <AppText variant="notice" color={colors.onPrimary}>
        {getEncouragement(interview)}
      </AppText>
      {kind === 'full' && (
        <Pill
          label={`You need ${TEST_RULES[testVersion].passCorrectCount} to pass`}
          tone={tones.banner}
        />
      )}
    </Banner>
  );
}
