import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Illustration } from '@/components/Illustration';
import type { InterviewAnswer } from '@/domain/interview/interview-answer';
import { getParaphraseTip } from '@/domain/questions/paraphrase-tip';
import { hasAnswerChanged, type ResolvedQuestion } from '@/domain/questions/resolved-question';
import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/layout';

interface CoachingNoteProps {
  answer: InterviewAnswer;
  question: ResolvedQuestion;
}

export function CoachingNote({ answer, question }: CoachingNoteProps): ReactNode {
  // The stored note is about the officeholder of that day.
  const isNoteCurrent =
    question.answerStatus === 'known' && !hasAnswerChanged(question, answer.acceptedNames);
  const note = compact([isNoteCurrent && answer.coachingNote, question.coaching?.fact]).join(' ');
  const tip = getParaphraseTip(question);

  return (
    <View style={styles.note}>
      <Illustration name="hint" size={26} />
      <View style={styles.content}>
        <AppText color={colors.text}>{note}</AppText>
        {tip !== null && (
          <View>
            <AppText variant="caption">An easy way to say it</AppText>
            <AppText variant="strong">“{tip}”</AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.hint,
  },
  content: { flex: 1, gap: spacing.xs },
});
