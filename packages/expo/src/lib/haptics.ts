import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** Plays the light tick that confirms a snap. */
export function playHapticTick(): void {
  // A browser would run the vibration motor instead, which is too coarse for a tick.
  if (Platform.OS !== 'web') void selectionAsync();
}
