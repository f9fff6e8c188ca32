import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '@/hooks/use-is-compact';
import { spacing } from '@/theme/layout';

import { AppText } from './AppText';
import { Mascot, type MascotPose } from './Mascot';

interface EmptyStateProps {
  pose: MascotPose;
  title: string;
  message: string;
  /** The next step, usually a Button. */
  children?: ReactNode;
}

export function EmptyState({ pose, title, message, children }: EmptyStateProps): ReactNode {
  const isCompact = useIsCompact();

  return (
    <View style={styles.container}>
      <Mascot pose={pose} size={isCompact ? 112 : 170} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText isCentered>{message}</AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, paddingTop: spacing.sm },
});
