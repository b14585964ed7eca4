import { triggerPattern } from 'react-native-haptic-feedback';

const PAUSE_MS = 80;

const pulses = (count, duration) =>
  Array.from({ length: count }, (_, index) => ({
    type: 'continuous',
    time: index * (duration + PAUSE_MS),
    duration,
    intensity: 1,
  }));

// The library's presets are all two or three faint taps, alike through a glove.
const PATTERNS = {
  accepted: pulses(1, 50),
  warning: pulses(2, 110),
  refused: pulses(3, 200),
};

export function vibrate(outcome) {
  triggerPattern(PATTERNS[outcome], {
    enableVibrateFallback: true,
    ignoreAndroidSystemSettings: true,
  });
}
