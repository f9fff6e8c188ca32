import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollOverflow } from '@/hooks/use-scroll-overflow';
import { colors } from '@/theme/colors';
import { CONTENT_COLUMN, sizes, spacing } from '@/theme/layout';

interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** The main actions. They stay below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a list does. */
  scrolls?: boolean;
  /** The tab bar covers the bottom safe area. */
  isTab?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scrolls = true,
  isTab,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  // SafeAreaView applies its insets only after the first layout, which makes a new tab jump.
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: isTab ? 0 : bottom,
    paddingLeft: left,
  };
  const frame = useSafeAreaFrame();
  const { overflows, measurementProps } = useScrollOverflow(spacing.md);

  return (
    <View style={[styles.screen, insetStyle]}>
      {/* Android's edge-to-edge window is not resized for the keyboard, so it needs padding too. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={frame.y}
        style={styles.filling}
      >
        {header && <View style={styles.header}>{header}</View>}
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
            {...measurementProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fixedContent}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footerBar, scrolls && overflows && styles.dividedFooterBar]}>
            <View style={styles.footer}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  filling: { flex: 1 },
  header: { ...CONTENT_COLUMN, paddingVertical: spacing.xs },
  scrollContent: { ...CONTENT_COLUMN, flexGrow: 1, gap: spacing.md, paddingBottom: spacing.md },
  fixedContent: { ...CONTENT_COLUMN, flex: 1 },
  footerBar: { borderTopWidth: sizes.outline, borderTopColor: colors.background },
  dividedFooterBar: { borderTopColor: colors.outline },
  footer: { ...CONTENT_COLUMN, gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
