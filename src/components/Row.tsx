import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing } from '@/theme/layout';

interface RowProps extends AccessibilityProps {
  gap?: keyof typeof spacing;
  justify?: 'flex-start' | 'center' | 'space-between';
  align?: 'flex-start' | 'center' | 'stretch';
  /** Moves children to the next line when they do not fit, as with large text. */
  wraps?: boolean;
  children: ReactNode;
}

export function Row({
  gap = 'sm',
  justify = 'flex-start',
  align = 'center',
  wraps,
  ...viewProps
}: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        wraps && styles.wrapping,
        { gap: spacing[gap], justifyContent: justify, alignItems: align },
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrapping: { flexWrap: 'wrap' },
});
