import { Vibration } from 'react-native';

const PATTERNS_MS = {
  accepted: [30],
  warning: [80, 80, 80],
  refused: [400],
};

export const vibrate = result => Vibration.vibrate(PATTERNS_MS[result]);
