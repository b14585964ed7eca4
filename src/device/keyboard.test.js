import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { useTapHandling } from './keyboard';

test('a tap blurs a field only while the keyboard shows', () => {
  const { result } = renderHook(useTapHandling);
  const after = event => {
    act(() => DeviceEventEmitter.emit(event, { endCoordinates: {} }));
    return result.current;
  };
  expect(result.current).toBe('always');
  expect(after('keyboardDidShow')).toBe('handled');
  expect(after('keyboardDidHide')).toBe('always');
});
