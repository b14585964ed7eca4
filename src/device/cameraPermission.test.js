import { act, renderHook } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setAppState, system } from '../../test/jest/system.js';
import { useCameraPermission } from './cameraPermission';

const returnToApp = () =>
  act(async () => {
    setAppState('background');
    setAppState('active');
  });

test('asks once, and follows a later change in Settings', async () => {
  let answer;
  system.camera = 'unasked';
  system.answerPrompt = () => new Promise(resolve => (answer = resolve));

  const { result } = renderHook(useCameraPermission);
  const viewfinder = renderHook(useCameraPermission);
  await returnToApp();
  expect(result.current.status).toBe('checking');

  await act(async () => answer('denied'));
  expect(result.current.status).toBe('denied');
  expect(viewfinder.result.current.status).toBe('denied');

  result.current.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
  await returnToApp();
  expect(result.current.status).toBe('denied');

  system.camera = 'granted';
  await returnToApp();
  expect(result.current.status).toBe('granted');
  expect(system.prompts).toBe(1);
});
