import { NativeModules } from 'react-native';
import { vibrate } from './haptics';

test('each outcome has its own number of pulses, on a muted phone too', () => {
  ['accepted', 'warning', 'refused'].forEach(outcome => vibrate(outcome));
  const { calls } = NativeModules.RNHapticFeedback.triggerPattern.mock;
  expect(calls.map(([pulses]) => pulses.length)).toEqual([1, 2, 3]);
  for (const [, options] of calls) {
    expect(options).toEqual({
      enableVibrateFallback: true,
      ignoreAndroidSystemSettings: true,
    });
  }
});
