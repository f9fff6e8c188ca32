import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { colors } from '@/theme/colors';

/** An icon as wide as an Illustration, so that the titles of a group align. */
export function RowIcon({
  name,
  color = colors.primary,
}: {
  name: IconName;
  color?: string;
}): ReactNode {
  return (
    <View style={styles.frame}>
      <Icon name={name} size={28} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 36, alignItems: 'center' },
});
