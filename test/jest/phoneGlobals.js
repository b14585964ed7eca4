// Import this before the app: it gives it a phone's globals in place of Node's.
import { NativeModules } from 'react-native';
import { WebSocket } from 'ws';
import { nativeNetworking } from './nativeNetworking.js';

Object.assign(NativeModules.Networking, nativeNetworking);

/* eslint-disable @react-native/no-deep-imports -- These have no public export. */
Object.assign(global, {
  FormData: require('react-native/Libraries/Network/FormData').default,
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest')
    .default,
  WebSocket,
});

// Node has these, and Hermes does not.
delete Array.prototype.toSorted;
delete Intl.PluralRules;
delete global.structuredClone;
delete global.TextDecoder;
delete global.crypto;
