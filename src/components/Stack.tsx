import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { spacing } from '@/theme/layout';

interface StackProps extends AccessibilityProps {
  gap?: keyof typeof spacing;
  isCentered?: boolean;
  children: ReactNode;
}

/** Lays out its children from top to bottom. */
export function Stack({ gap = 'md', isCentered, ...viewProps }: StackProps): ReactNode {
  return (
    <View
      style={{ gap: spacing[gap], alignItems: isCentered ? 'center' : 'stretch' }}
      {...viewProps}
    />
  );
}
