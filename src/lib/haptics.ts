import { noop } from 'es-toolkit';
import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android `impactAsync` runs the vibration motor, whatever the user's touch feedback setting. */
export function playTapHaptic(): void {
  const feedback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : impactAsync(ImpactFeedbackStyle.Light);
  // The call rejects on a device without haptics.
  feedback.catch(noop);
}
