import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerList } from '@/components/AnswerList';
import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { QuestionAudioButtons } from '@/components/QuestionAudioButtons';
import { UnknownAnswer } from '@/components/UnknownAnswer';
import type { ResolvedQuestion } from '@/domain/questions/resolved-question';
import { useIsCompact } from '@/hooks/use-is-compact';
import { spacing } from '@/theme/layout';

interface FaceProps {
  question: ResolvedQuestion;
}

export function QuestionFace({ question }: FaceProps): ReactNode {
  const isCompact = useIsCompact();

  return (
    <>
      <View style={styles.question}>
        <AppText role="heading" variant={isCompact ? 'question' : 'title'} isCentered>
          {question.text}
        </AppText>
        <QuestionAudioButtons question={question} />
      </View>
      <AppText variant="caption" isCentered>
        Say your answer out loud, then check.
      </AppText>
    </>
  );
}

export function AnswerFace({ question }: FaceProps): ReactNode {
  const isCompact = useIsCompact();

  return (
    <>
      <AppText role="heading" variant={isCompact ? 'strong' : 'question'}>
        {question.text}
      </AppText>
      <Divider />
      <AnswerList question={question} />
    </>
  );
}

export function UnknownAnswerFace({ question }: FaceProps): ReactNode {
  return (
    <View style={styles.unknownAnswer}>
      <AppText role="heading" variant="question" isCentered>
        {question.text}
      </AppText>
      <UnknownAnswer question={question} />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  unknownAnswer: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
