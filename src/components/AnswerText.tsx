import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { splitAnswer } from '@/domain/questions/answer-text';
import { colors } from '@/theme/colors';
import { fonts } from '@/theme/typography';

import { AppText } from './AppText';

interface AnswerTextProps {
  answer: string;
  variant: 'heading' | 'answer' | 'strong';
}

/** An official answer with its optional words set lighter. */
export function AnswerText({ answer, variant }: AnswerTextProps): ReactNode {
  return (
    <AppText variant={variant}>
      {splitAnswer(answer).map(({ text, isOptional }, index) =>
        isOptional ? (
          <Text key={index} style={styles.optional}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  optional: { fontFamily: fonts.semiBold, color: colors.optionalText },
});
