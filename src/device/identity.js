export {
  getUniqueId as getDeviceId,
  getVersion as getAppVersion,
} from 'react-native-device-info';
