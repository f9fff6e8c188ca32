import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { tones } from '@/theme/colors';
import { radius, spacing } from '@/theme/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';

const KIND_STYLES = {
  info: { tone: tones.primary, icon: 'information-circle' },
  success: { tone: tones.success, icon: 'checkmark-circle' },
  warning: { tone: tones.warning, icon: 'alert-circle' },
  error: { tone: tones.error, icon: 'alert-circle' },
} as const;

export type NoticeKind = keyof typeof KIND_STYLES;

interface NoticeProps {
  kind: NoticeKind;
  message: string;
  /** The next step, usually a TextButton. */
  children?: ReactNode;
}

export function Notice({ kind, message, children }: NoticeProps): ReactNode {
  const { tone, icon } = KIND_STYLES[kind];
  useAnnouncement(message);

  return (
    <View style={[styles.notice, { backgroundColor: tone.tint }]}>
      <Icon name={icon} size={20} color={tone.text} />
      <View style={styles.content}>
        <AppText variant="notice" color={tone.text}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.button,
  },
  content: { flex: 1 },
});
