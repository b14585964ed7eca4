import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given, it takes Android's back button. */
export default function useAndroidBack(onBack) {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
