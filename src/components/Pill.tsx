import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = tones.primary, icon }: PillProps): ReactNode {
  return (
    <View style={[styles.pill, { backgroundColor: tone.tint }]}>
      {icon && <Icon name={icon} size={15} color={tone.text} />}
      <AppText variant="pill" color={tone.text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.md - 1,
    paddingVertical: spacing.xs + 1,
    borderRadius: radius.card,
  },
});
