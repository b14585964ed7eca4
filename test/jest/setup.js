// Stands in for the native side of each library. Their JavaScript runs as it is.
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { NativeModules, Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { version } from '../../package.json';
import { nativeFiles, nativeZip, sandboxFolders } from './nativeFiles.js';
import { nativeSqlite } from './nativeSqlite.js';
import { askForCamera, installAppState, system, WINDOW } from './system.js';

const sandbox = `${tmpdir()}/sct-phone-${randomUUID()}`;
const folders = sandboxFolders(Platform.OS, sandbox);
afterAll(() => rmSync(sandbox, { recursive: true, force: true }));

const emitter = { addListener() {}, removeListeners() {} };

Object.assign(NativeModules, {
  SQLite: nativeSqlite(Platform.OS, folders.databases),
  RNFSManager: { ...emitter, ...nativeFiles(folders) },
  RNZipArchive: { ...emitter, ...nativeZip() },
  RNCSafeAreaContext: {
    getConstants: () => ({
      initialWindowMetrics: {
        frame: WINDOW,
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
  },
  RNHapticFeedback: { triggerPattern: jest.fn() },
  RNSound: {
    ...emitter,
    getDirectories: () => ({ MainBundlePath: `${sandbox}/App.app` }),
    enableInSilenceMode() {},
    prepare: jest.fn((file, key, options, done) => done(null, {})),
    play: jest.fn(),
  },
  ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  RNDeviceInfo: {
    ...emitter,
    appVersion: version,
    getUniqueId: async () => `${Platform.OS}-phone`,
  },
  RNCNetInfo: {
    ...emitter,
    configure() {},
    getCurrentState: async () => system.network,
  },
  ...Platform.select({
    ios: {
      RNCameraKitModule: { requestDeviceCameraAuthorization: askForCamera },
    },
    android: {
      // Its permission calls are not implemented on Android.
      RNCameraKitModule: {},
      PermissionsAndroid: {
        checkPermission: async () => system.camera === 'granted',
        requestPermission: async () =>
          (await askForCamera()) ? 'granted' : 'denied',
      },
    },
  }),
});
installAppState();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The same lazy component, without the import() that Jest cannot run.
jest.mock('react-native-camera-kit/src/Camera', () =>
  require('react').lazy(async () =>
    jest.requireActual(
      `react-native-camera-kit/src/Camera.${require('react-native').Platform.OS}`,
    ),
  ),
);
