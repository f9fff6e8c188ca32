import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { createContext, useContext, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { DoubleTapFilter } from '@/lib/double-tap-filter';

/**
 * Every button shares one filter, because a tap often replaces its button with another one: the
 * second half of a double tap on Reveal would otherwise grade the card.
 */
export const DoubleTapContext = createContext<DoubleTapFilter>(() => true);

interface ControlProps extends Omit<PressableProps, 'role' | 'onPress' | 'style' | 'aria-label'> {
  role?: 'button' | 'link' | 'radio' | 'switch' | 'tab';
  label: string;
  onPress: () => void;
  /** For a control that users tap several times in quick succession, such as "Next month". */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable. It dims while pressed, unless `children` draws that state. */
export function Control({
  role = 'button',
  label,
  onPress,
  isRepeatable = role === 'radio' || role === 'tab',
  style,
  ...pressableProps
}: ControlProps): ReactNode {
  const acceptTap = useContext(DoubleTapContext);
  const dimsWhenPressed = typeof pressableProps.children !== 'function';

  function handlePress(event?: GestureResponderEvent): void {
    const tap = {
      at: Date.now(),
      x: event?.nativeEvent.pageX ?? 0,
      y: event?.nativeEvent.pageY ?? 0,
    };
    if (isRepeatable || acceptTap(tap)) {
      // The call rejects on a device without haptics.
      impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
      onPress();
    }
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && dimsWhenPressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
