import { NativeModules, Platform } from 'react-native';
import { playSound } from './sounds';

const FOLDER = Platform.select({ android: '^asset:/sounds', ios: '/App.app' });

test.each(['accepted', 'warning', 'refused'])(
  '%s plays its own file from the bundle',
  outcome => {
    const { prepare, play } = NativeModules.RNSound;
    playSound(outcome);
    const [played] = play.mock.lastCall;
    const [file] = prepare.mock.calls.find(([, key]) => key === played);
    expect(file).toMatch(new RegExp(`${FOLDER}/${outcome}.wav$`));
  },
);
