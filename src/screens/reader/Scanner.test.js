import { NavigationContext } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import '../../i18n';
import { useSettings } from '../../store';
import Scanner from './Scanner';

test('keeps the screen awake only while its own screen is in front', () => {
  const { activate, deactivate } = NativeModules.ReactNativeKCKeepAwake;
  const listeners = {};
  const navigation = {
    isFocused: jest.fn(() => true),
    addListener(event, listener) {
      listeners[event] = listener;
      return () => {};
    },
  };
  useSettings.setState({ scanMode: 'scanner' });
  render(
    <NavigationContext value={navigation}>
      <Scanner keepAwake onRead={jest.fn()} />
    </NavigationContext>,
  );
  expect(activate).toHaveBeenCalledTimes(1);
  expect(deactivate).not.toHaveBeenCalled();

  navigation.isFocused.mockReturnValue(false);
  act(() => listeners.blur());
  expect(deactivate).toHaveBeenCalledTimes(1);
});
