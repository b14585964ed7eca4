import { useEffect } from 'react';
import {
  Linking,
  PermissionsAndroid,
  Platform,
  TurboModuleRegistry,
} from 'react-native';
import { create } from 'zustand';
import { watchForeground } from './foreground';

const { CAMERA } = PermissionsAndroid.PERMISSIONS;

// The request on camera-kit's ref only checks. Its native module really asks,
// and iOS answers without a prompt once the user has chosen.
const askIos = () =>
  TurboModuleRegistry.getEnforcing(
    'RNCameraKitModule',
  ).requestDeviceCameraAuthorization();

const { ask, check } = Platform.select({
  ios: { ask: askIos, check: askIos },
  android: {
    ask: () => PermissionsAndroid.request(CAMERA),
    check: () => PermissionsAndroid.check(CAMERA),
  },
});

const useStatus = create(() => 'checking');

// Shared by every caller: Android answers "denied" to a second prompt while
// the first is open.
let prompt;

async function refresh() {
  // A prompt that could not be shown leaves the answer to the check.
  prompt ??= ask().catch(() => {});
  await prompt;
  useStatus.setState((await check()) ? 'granted' : 'denied');
}

const openSettings = () => Linking.openSettings();

/** Asks once while the app runs, and looks again on each return to it. */
export function useCameraPermission() {
  useEffect(() => {
    refresh();
    return watchForeground(isActive => isActive && refresh());
  }, []);
  return { status: useStatus(), openSettings };
}
