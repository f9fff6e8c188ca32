import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, WRAPPING_FILL } from '@/theme/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  /** Shown after the title. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, onClose, children }: ScreenHeaderProps): ReactNode {
  const hasButton = onBack !== undefined || onClose !== undefined;

  return (
    <View style={[styles.header, hasButton && styles.headerWithButton]}>
      {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      <View style={[styles.content, title !== undefined && styles.wrapping]}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={hasButton ? 'subheading' : 'heading'}
            style={WRAPPING_FILL}
          >
            {title}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  // Aligns the icon, not its touch target, with the screen margin.
  headerWithButton: { marginLeft: -spacing.md },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
});
