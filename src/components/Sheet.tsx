import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompact } from '@/hooks/use-is-compact';
import { colors } from '@/theme/colors';
import { CONTENT_COLUMN, radius, sizes, spacing } from '@/theme/layout';

import { AppText } from './AppText';
import { Control } from './Control';

const HANDLE_HEIGHT = 28;
/** The backdrop that stays visible above the tallest sheet, so that a tap can close it. */
const MIN_BACKDROP_HEIGHT = 32;

interface SheetProps {
  title: string;
  /** The main actions. They stay in view while the content scrolls. */
  footer?: ReactNode;
  /** For content whose height changes as the user types. By default the sheet fits its content. */
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
}

function SheetHandle(): ReactNode {
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

/** Open while mounted. The Modal gives it Android's back button and the screen reader's focus. */
export function Sheet({ title, footer, isFullHeight, onClose, children }: SheetProps): ReactNode {
  const sheetRef = useRef<BottomSheet>(null);
  const isCompact = useIsCompact();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const marginHorizontal = Math.max(0, (window.width - CONTENT_COLUMN.maxWidth) / 2);
  const maxHeight = window.height - insets.top - MIN_BACKDROP_HEIGHT - HANDLE_HEIGHT;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.root}>
        <Control
          label="Close"
          onPress={() => sheetRef.current?.close()}
          style={StyleSheet.absoluteFill}
        />
        <BottomSheet
          ref={sheetRef}
          // As one accessible element, the sheet would hide its controls from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={false}
          handleComponent={SheetHandle}
          backgroundComponent={null}
          style={[styles.sheet, { marginHorizontal }]}
          onClose={onClose}
        >
          <BottomSheetView>
            <View
              style={[
                { maxHeight, paddingBottom: insets.bottom },
                isFullHeight && { height: maxHeight },
              ]}
            >
              <ScrollView
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={styles.content}
              >
                <AppText role="heading" variant={isCompact ? 'subheading' : 'heading'}>
                  {title}
                </AppText>
                {children}
              </ScrollView>
              {footer && <View style={styles.footer}>{footer}</View>}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: {
    width: sizes.touchTarget,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.controlOutline,
  },
  content: { gap: spacing.sm + 2, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
