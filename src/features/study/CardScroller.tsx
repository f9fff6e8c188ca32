import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';

import { Icon } from '@/components/Icon';
import { useScrollOverflow } from '@/hooks/use-scroll-overflow';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

const CONTENT_PADDING = spacing.lg + 2;

function isAtEnd({ contentOffset, layoutMeasurement, contentSize }: NativeScrollEvent): boolean {
  return contentOffset.y + layoutMeasurement.height >= contentSize.height - CONTENT_PADDING;
}

/** Scrolls inside the flashcard. A fade with an arrow shows that more content is below. */
export function CardScroller({ children }: { children: ReactNode }): ReactNode {
  const { overflows, measurementProps } = useScrollOverflow(CONTENT_PADDING);
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const hasMoreBelow = overflows && !hasReachedEnd;

  return (
    <>
      <ScrollView
        {...measurementProps}
        onScroll={({ nativeEvent }) => setHasReachedEnd(isAtEnd(nativeEvent))}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {hasMoreBelow && (
        <LinearGradient
          colors={[colors.transparentCard, colors.card]}
          locations={[0, 0.5]}
          style={styles.fade}
        >
          <Icon name="chevron-down" size={22} color={colors.primary} />
        </LinearGradient>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: CONTENT_PADDING },
  fade: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    paddingTop: spacing.xxl,
    pointerEvents: 'none',
  },
});
