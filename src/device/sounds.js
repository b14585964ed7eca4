import { Platform } from 'react-native';
import Sound from 'react-native-sound';

// Both native projects bundle src/assets/sounds.
const FOLDER = Platform.select({
  android: 'asset:/sounds',
  ios: encodeURI(Sound.MAIN_BUNDLE),
});

// The app's own switch decides, and not an iPhone's silent mode. False leaves
// other apps' audio alone until the first sound plays.
Sound.enableInSilenceMode(false);

const SOUNDS = {
  accepted: new Sound('accepted.wav', FOLDER),
  warning: new Sound('warning.wav', FOLDER),
  refused: new Sound('refused.wav', FOLDER),
};

export const playSound = outcome => SOUNDS[outcome].play();
