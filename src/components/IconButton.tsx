import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme/colors';
import { sizes } from '@/theme/layout';

import { Control } from './Control';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({ icon, isDisabled, ...controlProps }: IconButtonProps): ReactNode {
  return (
    <Control disabled={isDisabled} style={styles.control} {...controlProps}>
      <Icon name={icon} size={26} color={isDisabled ? colors.controlOutline : colors.caption} />
    </Control>
  );
}

const styles = StyleSheet.create({
  control: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
