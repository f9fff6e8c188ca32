import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { UnknownAnswer } from '@/components/UnknownAnswer';
import type { InterviewAnswer } from '@/domain/interview/interview-answer';
import type { ResolvedQuestion } from '@/domain/questions/resolved-question';
import { useFontScale } from '@/hooks/use-font-scale';
import { tones } from '@/theme/colors';
import { WRAPPING_FILL } from '@/theme/layout';

import { AcceptedAnswers } from './AcceptedAnswers';
import { CoachingNote } from './CoachingNote';
import { Transcript } from './Transcript';

/** At the default text size. With less room the verdict moves to its own line. */
const MIN_QUESTION_WIDTH = 180;

const MISSING_BADGE = { label: 'Missing', tone: tones.error, icon: 'close-circle' } as const;
const DISPUTED_BADGE = { label: 'Marked right', tone: tones.neutral, icon: 'checkmark' } as const;
const VERDICT_BADGES = {
  correct: { label: 'Correct', tone: tones.success, icon: 'checkmark-circle' },
  partial: { label: 'Partial', tone: tones.warning, icon: 'remove-circle' },
  missing: MISSING_BADGE,
  skipped: MISSING_BADGE,
} as const;

interface AnswerCardProps {
  answer: InterviewAnswer;
  question: ResolvedQuestion;
  showsCoaching: boolean;
}

export function AnswerCard({ answer, question, showsCoaching }: AnswerCardProps): ReactNode {
  const flexBasis = MIN_QUESTION_WIDTH * useFontScale();

  return (
    <Card>
      <Row align="flex-start" wraps>
        <AppText variant="strong" style={[WRAPPING_FILL, { flexBasis }]}>
          {question.text}
        </AppText>
        <Pill
          {...(answer.gapStatus === 'disputed' ? DISPUTED_BADGE : VERDICT_BADGES[answer.verdict])}
        />
      </Row>
      <Transcript answer={answer} />
      <Divider />
      {question.answerStatus === 'known' ? (
        <AcceptedAnswers answer={answer} question={question} />
      ) : (
        <UnknownAnswer question={question} />
      )}
      {showsCoaching && <CoachingNote answer={answer} question={question} />}
    </Card>
  );
}
