import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsNarrow } from '@/hooks/use-is-narrow';
import { BUTTON_COLORS } from '@/theme/colors';
import { radius, sizes, spacing } from '@/theme/layout';

import { AppText } from './AppText';
import { Control } from './Control';
import { Icon, type IconName } from './Icon';
import { RaisedSurface } from './RaisedSurface';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'inverse' | 'danger';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactNode {
  const isNarrow = useIsNarrow();
  const buttonColors = BUTTON_COLORS[isDisabled ? 'disabled' : variant];

  return (
    <Control
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={styles.control}
    >
      {({ pressed }) => (
        <RaisedSurface
          surfaceColors={buttonColors}
          borderRadius={radius.button}
          isPressed={pressed}
          fillsHeight
          faceStyle={styles.face}
        >
          {isLoading && <ActivityIndicator color={buttonColors.text} />}
          {icon && <Icon name={icon} size={20} color={buttonColors.text} />}
          <AppText
            variant="button"
            color={buttonColors.text}
            isCentered
            style={isNarrow && styles.narrowLabel}
          >
            {label}
          </AppText>
        </RaisedSurface>
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: sizes.mainButton },
  narrowLabel: { fontSize: 15, letterSpacing: 0.2 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
  },
});
