import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Control } from '@/components/Control';
import { colors } from '@/theme/colors';
import { CONTENT_COLUMN, radius, sizes, spacing } from '@/theme/layout';
import { MAX_COLUMN_FONT_SCALE } from '@/theme/typography';

/** iOS maps the tab role to no trait, so VoiceOver would not say that a tab can be pressed. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const tabWidthPercent = 100 / state.routes.length;
  const pillLeftPercent = state.index * tabWidthPercent;
  const pillStyle = useAnimatedStyle(() => ({
    left: withTiming(`${pillLeftPercent}%` as const, { duration: 200 }),
  }));

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View role="tablist" style={styles.tabs}>
        <Animated.View style={[styles.pill, { width: `${tabWidthPercent}%` }, pillStyle]} />
        {state.routes.map((route, index) => {
          const focused = index === state.index;
          const color = focused ? colors.primary : colors.caption;
          return (
            <Control
              key={route.key}
              role={TAB_ROLE}
              isRepeatable
              label={route.name}
              aria-selected={focused}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              {descriptors[route.key]?.options.tabBarIcon?.({ focused, color, size: 24 })}
              <AppText variant="pill" color={color} maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
                {route.name}
              </AppText>
            </Control>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: spacing.xs + 2,
    paddingHorizontal: spacing.sm,
    borderTopWidth: sizes.outline,
    borderTopColor: colors.outline,
    backgroundColor: colors.card,
  },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row', paddingHorizontal: 0 },
  pill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: sizes.mainButton },
});
