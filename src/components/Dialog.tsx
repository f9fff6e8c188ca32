import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/layout';

import { AppText } from './AppText';

const MAX_DIALOG_WIDTH = 420;

interface DialogProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Open while mounted. */
export function Dialog({ title, onDismiss, children }: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.container}>
        <View style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {children}
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
});
