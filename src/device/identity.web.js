import uuid from 'react-native-uuid';

const DEVICE_ID = 'browser.deviceId';

/** A browser has no id of its own, so one is drawn once and kept. */
export async function getDeviceId() {
  if (!localStorage.getItem(DEVICE_ID)) {
    localStorage.setItem(DEVICE_ID, uuid.v4());
  }
  return localStorage.getItem(DEVICE_ID);
}

export const getAppVersion = () => import.meta.env.APP_VERSION;
