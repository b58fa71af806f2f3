import { Platform, Vibration } from 'react-native';

const PATTERNS = { tap: [0, 20], success: [0, 30, 70, 30], failure: [0, 40, 60, 40, 60, 40] };

/** Only Android can vibrate this briefly; iOS would buzz for 400 ms a pulse. */
export function buzz(kind: keyof typeof PATTERNS): void {
  if (Platform.OS === 'android') {
    Vibration.vibrate(PATTERNS[kind]);
  }
}
