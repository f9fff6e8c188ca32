import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, tones, type Tone } from '@/theme/colors';
import { radius, sizes, spacing } from '@/theme/layout';

import { AppText } from './AppText';
import { Control } from './Control';

interface FilterChipProps {
  label: string;
  tone?: Tone;
  isSelected: boolean;
  onPress: () => void;
}

export function FilterChip({
  label,
  tone = tones.primary,
  isSelected,
  onPress,
}: FilterChipProps): ReactNode {
  const selectedColor = tone === tones.primary ? colors.primary : tone.text;

  return (
    <Control
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.control}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? selectedColor : tone.tint }]}>
        <AppText variant="label" color={isSelected ? colors.onPrimary : tone.text}>
          {label}
        </AppText>
      </View>
    </Control>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.pill,
  },
});
