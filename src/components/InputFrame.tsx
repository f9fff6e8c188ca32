import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { radius, sizes, spacing } from '@/theme/layout';

interface InputFrameProps {
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

/** The outline of a text field or a picker. */
export function InputFrame({ isFocused, hasError, children }: InputFrameProps): ReactNode {
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + 2 * sizes.outline,
    paddingHorizontal: spacing.md,
    borderWidth: sizes.outline,
    borderRadius: radius.button,
    borderColor: colors.controlOutline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
});
