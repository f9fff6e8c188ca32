import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import type { Turn } from '@/domain/interview/round-state';
import { useIsCompact } from '@/hooks/use-is-compact';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

interface QuestionPromptProps {
  turn: Turn;
  isHidden: boolean;
  onToggle: () => void;
}

export function QuestionPrompt({ turn, isHidden, onToggle }: QuestionPromptProps): ReactNode {
  const isCompact = useIsCompact();

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        {turn.isRecall && (
          <AppText variant="overline" color={colors.primary}>
            Now without help
          </AppText>
        )}
        {isHidden ? (
          <AppText>Listen, like at the real interview. Tap the eye to read the question.</AppText>
        ) : (
          <AppText role="heading" variant={isCompact ? 'subheading' : 'question'}>
            {turn.question.text}
          </AppText>
        )}
      </View>
      <IconButton
        icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
        label={isHidden ? 'Show question' : 'Hide question'}
        onPress={onToggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    paddingLeft: spacing.xs,
  },
  text: { flex: 1 },
});
