import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { useTapHandling } from './keyboard';

test('a tap blurs a field only while the keyboard shows', () => {
  const { result } = renderHook(useTapHandling);
  const after = (event, height) => {
    act(() => DeviceEventEmitter.emit(event, { endCoordinates: { height } }));
    return result.current;
  };
  expect(result.current).toBe('always');
  expect(after('keyboardDidShow', 55)).toBe('always');
  expect(after('keyboardDidShow', 260)).toBe('handled');
  expect(after('keyboardDidHide')).toBe('always');
});
