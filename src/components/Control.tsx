import { useContext, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DoubleTapContext } from '@/hooks/double-tap-context';
import { playTapHaptic } from '@/lib/haptics';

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
  isRepeatable = role === 'radio',
  style,
  ...pressableProps
}: ControlProps): ReactNode {
  const acceptTap = useContext(DoubleTapContext);
  const dimsWhenPressed = typeof pressableProps.children !== 'function';

  function handlePress(event?: GestureResponderEvent): void {
    const tap = {
      // The time of the touch itself, since a slow render can delay its handling.
      at: event?.nativeEvent.timestamp ?? Date.now(),
      x: event?.nativeEvent.pageX ?? 0,
      y: event?.nativeEvent.pageY ?? 0,
    };
    if (isRepeatable || acceptTap(tap)) {
      playTapHaptic();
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
