/* global performance */
import { packArchive } from '../device/archive';
import { openDatabase } from '../device/database';
import { watchForeground } from '../device/foreground';
import { vibrate } from '../device/haptics';
import { getAppVersion, getDeviceId } from '../device/identity';
import { watchNetwork } from '../device/network';
import { DEFAULT_SERVER } from '../device/serverAddress';
import { playSound } from '../device/sounds';
import storage from '../device/storage';
import { createStores } from './createStores.js';

export { setDamagedAside } from '../device/database';
export { PIN_ATTEMPTS, PIN_LENGTH } from './pin.js';

/** Signals 'accepted', 'warning' or 'refused' to an operator who is not looking. */
export function buzz(outcome) {
  vibrate(outcome);
  if (useSettings.getState().sounds) {
    playSound(outcome);
  }
}

export const {
  useDeliveries,
  useDraft,
  useEvents,
  useReference,
  useSession,
  useSettings,
  useStock,
  useSync,
} = createStores({
  appVersion: getAppVersion(),
  buzz,
  debug: __DEV__,
  defaultServer: DEFAULT_SERVER,
  getDeviceId,
  openDatabase,
  packArchive,
  storage,
  watchForeground,
  watchNetwork,
  now: () => Date.now(),
  elapsed: () => performance.now(),
  openSocket: url => new WebSocket(url),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
});
