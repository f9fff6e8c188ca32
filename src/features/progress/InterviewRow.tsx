import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import type { Interview } from '@/domain/interview/interview';
import { useTimeStore } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatPastDate } from '@/lib/format';
import { getInterviewBadge } from '@/lib/interview-badge';
import { radius, sizes, spacing } from '@/theme/layout';

export function InterviewRow({ interview }: { interview: Interview }): ReactNode {
  const navigation = useAppNavigation();
  const today = useTimeStore((state) => state.today);
  const { id, kind, status, testVersion, startedAt, correctCount, askedCount } = interview;
  const { label, tone } = getInterviewBadge(interview);
  const description =
    kind === 'quick' && status === 'abandoned' ? 'Quick practice' : `${testVersion} test`;
  const caption = `${formatPastDate(startedAt, today)} · ${description}`;

  return (
    <ListRow
      leading={
        <View style={[styles.score, { backgroundColor: tone.tint }]}>
          <AppText variant="strong" color={tone.text}>
            {correctCount}/{askedCount}
          </AppText>
        </View>
      }
      title={label}
      caption={caption}
      label={`${label}, ${correctCount} of ${askedCount} correct, ${caption}`}
      onPress={() => navigation.navigate('Results', { interviewId: id })}
    />
  );
}

const styles = StyleSheet.create({
  score: {
    minWidth: 58,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
  },
});
