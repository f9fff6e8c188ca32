import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { sizes } from '@/theme/layout';

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { height: sizes.outline, backgroundColor: colors.divider },
});
