import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Control } from '@/components/Control';
import { Icon } from '@/components/Icon';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { colors } from '@/theme/colors';
import { radius, sizes, spacing } from '@/theme/layout';

interface ReplayButtonProps {
  isDisabled: boolean;
  onPress: () => void;
}

export function ReplayButton({ isDisabled, onPress }: ReplayButtonProps): ReactNode {
  const isNarrow = useIsNarrow();
  const color = isDisabled ? colors.caption : colors.primary;

  return (
    <Control label="Replay" disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name="refresh" size={20} color={color} />
      {!isNarrow && (
        <AppText variant="link" color={color}>
          Replay
        </AppText>
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
