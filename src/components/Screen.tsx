import { useState, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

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
  /** Called when the scrolling area is resized, as by the keyboard. */
  onResize?: () => void;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scrolls = true,
  isTab,
  scrollRef,
  onResize,
  children,
}: ScreenProps): ReactNode {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const overflows = contentHeight > viewportHeight + spacing.md;

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setViewportHeight(nativeEvent.layout.height);
    onResize?.();
  }

  return (
    <SafeAreaView style={styles.screen} edges={isTab ? ['top', 'left', 'right'] : undefined}>
      {/* Android's edge-to-edge window is not resized for the keyboard, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.filling}>
        {header && <View style={styles.header}>{header}</View>}
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            onLayout={handleLayout}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fixedContent}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footerBar, overflows && styles.dividedFooterBar]}>
            <View style={styles.footer}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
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
