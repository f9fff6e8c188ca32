import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/layout';

import { AppText } from './AppText';
import { Control } from './Control';
import { Icon, type IconName } from './Icon';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  role?: 'button' | 'link';
}

export function TextButton({ label, onPress, icon, role }: TextButtonProps): ReactNode {
  return (
    <Control role={role} label={label} onPress={onPress} style={styles.control}>
      {icon && <Icon name={icon} size={18} color={colors.primary} />}
      <AppText variant="link">{label}</AppText>
    </Control>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    // The touch target is taller than the text, and overlaps the spacing around it.
    marginVertical: -spacing.sm,
  },
});
