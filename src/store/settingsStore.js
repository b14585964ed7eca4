import { create } from 'zustand';
import { saved } from './saved.js';

/** Choices that belong to the phone, whoever is signed in. */
export function createSettingsStore({ device }) {
  const savedChoices = saved(device.storage, 'settings');
  let choices = {};
  return create(set => ({
    /** Null until the operator chooses one. */
    language: null,
    /** 'camera' or 'scanner'. */
    scanMode: 'camera',
    /** Preparation's switch. */
    showOptional: true,
    deviceId: '',
    appVersion: device.appVersion,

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
