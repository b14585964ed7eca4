import { create } from 'zustand';
import { saved } from './saved.js';
import { scannerTrust } from './scannerTrust.js';

/** Choices that belong to the phone, whoever is signed in. */
export function createSettingsStore({ device }) {
  const savedChoices = saved(device.storage, 'settings');
  let choices = {};
  return create((set, get) => ({
    /** Null until the operator chooses one. */
    language: null,
    /** 'camera', or 'scanner' with the camera off. A hardware scanner works in both. */
    scanMode: 'camera',
    largeViewfinder: false,
    sounds: true,
    /** Preparation's switch. */
    showOptional: true,
    deviceId: '',
    appVersion: device.appVersion,
    ...scannerTrust(get),

    async load() {
      choices = (await savedChoices.read()) ?? {};
      set({ ...choices, deviceId: await device.getDeviceId() });
    },

    choose(changes) {
      choices = { ...choices, ...changes };
      set(changes);
      return savedChoices.write(choices);
    },
  }));
}
