import { AppState, DeviceEventEmitter } from 'react-native';

export const WINDOW = { x: 0, y: 0, width: 390, height: 844 };

/** What the operating system would answer. Tests change it as a user would. */
export const system = {
  camera: 'granted', // or 'denied', or 'unasked'
  answerPrompt: async () => 'granted',
  prompts: 0,
  network: { type: 'wifi', isConnected: true },
};

export async function askForCamera() {
  if (system.camera === 'unasked') {
    system.prompts += 1;
    system.camera = await system.answerPrompt();
  }
  return system.camera === 'granted';
}

export function setNetwork(network) {
  system.network = network;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', network);
}

export function installAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) =>
    DeviceEventEmitter.addListener(`appState.${type}`, listener);
}

export function setAppState(state) {
  AppState.currentState = state;
  DeviceEventEmitter.emit('appState.change', state);
}
