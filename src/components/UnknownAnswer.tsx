import type { ReactNode } from 'react';

import { OFFICIAL_PAGES } from '@/domain/officeholders/official-pages';
import type { ResolvedQuestion } from '@/domain/questions/resolved-question';

import { AppText } from './AppText';
import { Card } from './Card';
import { ExternalLink } from './ExternalLink';
import { FeedDate } from './FeedDate';
import { Illustration } from './Illustration';
import { Row } from './Row';

const EXPLANATIONS = {
  needsLocation: {
    illustration: 'location',
    title: 'This answer depends on where you live',
    message: 'Look it up with your address. Your address stays on this phone.',
  },
  unknown: {
    illustration: 'capitol',
    title: 'This answer recently changed',
    message:
      'We don’t have the new name yet. Please check the official page before your interview.',
  },
} as const;

/** Says why a dynamic question has no answer, and where to find it. */
export function UnknownAnswer({ question }: { question: ResolvedQuestion }): ReactNode {
  if (question.answerStatus === 'known' || question.dynamicKind === 'none') {
    return null;
  }
  const { illustration, title, message } = EXPLANATIONS[question.answerStatus];
  const { siteName, url } = OFFICIAL_PAGES[question.dynamicKind];

  return (
    <Card variant="hint">
      <Row gap="md">
        <Illustration name={illustration} />
        <AppText variant="rowTitle">{title}</AppText>
      </Row>
      <AppText>{message}</AppText>
      <ExternalLink label={`Find it on ${siteName}`} url={url} />
      {question.answerStatus === 'unknown' && <FeedDate />}
    </Card>
  );
}
