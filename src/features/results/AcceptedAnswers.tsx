import { toWords } from 'number-to-words';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerList } from '@/components/AnswerList';
import { AnswerText } from '@/components/AnswerText';
import { AppText } from '@/components/AppText';
import { AudioButton } from '@/components/AudioButton';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { TextButton } from '@/components/TextButton';
import type { InterviewAnswer } from '@/domain/interview/interview-answer';
import { hasAnswerChanged, type ResolvedQuestion } from '@/domain/questions/resolved-question';
import { createAnswerUtterance } from '@/domain/questions/utterance';

interface AcceptedAnswersProps {
  answer: InterviewAnswer;
  question: ResolvedQuestion;
}

function getLabel(
  { verdict, missingAnswers }: InterviewAnswer,
  { answers, requiredCount }: ResolvedQuestion,
): string {
  if (verdict === 'partial') {
    return requiredCount > 1
      ? `Missing: ${toWords(missingAnswers.length)} more, such as`
      : 'Missing';
  }
  return verdict !== 'correct' && answers.length > requiredCount ? 'You could say' : 'The answer';
}

/** The answers that matter for this attempt, with every accepted answer one tap away. */
export function AcceptedAnswers({ answer, question }: AcceptedAnswersProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownAnswers = answer.verdict === 'correct' ? answer.matchedAnswers : answer.missingAnswers;

  if (hasAnswerChanged(question, answer.acceptedNames)) {
    return (
      <>
        <Notice
          kind="warning"
          message="This answer has changed since this interview. Learn the new one."
        />
        <AnswerList question={question} />
      </>
    );
  }
  if (isExpanded) {
    return <AnswerList question={question} />;
  }
  return (
    <Row align="flex-start">
      <View style={styles.answers}>
        <AppText variant="caption">{getLabel(answer, question)}</AppText>
        {shownAnswers.map((text) => (
          <AnswerText key={text} answer={text} variant="strong" />
        ))}
        {question.answers.some((text) => !shownAnswers.includes(text)) && (
          <TextButton
            label={question.answers.length === 1 ? 'See the full answer' : 'See all answers'}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      <AudioButton
        subject="answer"
        utterance={createAnswerUtterance(question.answers, question.answerAudioUrl)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  answers: { flex: 1 },
});
