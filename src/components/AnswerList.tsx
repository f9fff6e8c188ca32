import { toWords } from 'number-to-words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ResolvedQuestion } from '@/domain/questions/resolved-question';
import { createAnswerUtterance } from '@/domain/questions/utterance';
import { useFontScale } from '@/hooks/use-font-scale';
import { useIsCompact } from '@/hooks/use-is-compact';
import { colors } from '@/theme/colors';
import { textStyles } from '@/theme/typography';

import { AnswerText } from './AnswerText';
import { AppText } from './AppText';
import { AudioButton } from './AudioButton';
import { FeedDate } from './FeedDate';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Row } from './Row';
import { Stack } from './Stack';

function formatInstruction({ answers, requiredCount }: ResolvedQuestion): string {
  if (answers.length === 1) {
    return 'Say this';
  }
  return `Say ${answers.length === requiredCount ? 'all' : 'any'} ${toWords(requiredCount)}`;
}

/** The accepted answers of a question whose answer is known, with their audio. */
export function AnswerList({ question }: { question: ResolvedQuestion }): ReactNode {
  const { answers, answerAudioUrl, note, dynamicKind } = question;
  const isProminent = !useIsCompact() && answers.length === 1;
  const variant = isProminent ? 'heading' : 'answer';
  const lineHeight = textStyles[variant].lineHeight * useFontScale();
  const isDynamic = dynamicKind !== 'none';

  return (
    <Stack>
      <Row justify="space-between" wraps>
        <Pill label={formatInstruction(question)} />
        <AudioButton subject="answer" utterance={createAnswerUtterance(answers, answerAudioUrl)} />
      </Row>
      {answers.map((answer) => (
        <Row key={answer} align="flex-start">
          <View style={[styles.bullet, { height: lineHeight }]}>
            <Icon name="checkmark-circle" size={22} color={colors.primary} />
          </View>
          <AnswerText answer={answer} variant={variant} />
        </Row>
      ))}
      {answers.some((answer) => answer.includes('(')) && (
        <AppText variant="caption">You can skip the gray words.</AppText>
      )}
      {/* The note of a dynamic question is already applied to its answers. */}
      {!isDynamic && note !== null && <AppText variant="caption">{note}</AppText>}
      {isDynamic && <FeedDate />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bullet: { justifyContent: 'center' },
});
