import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given and its screen is in front, it takes Android's back button. */
export default function useAndroidBack(onBack) {
  const focused = useIsFocused();
  useEffect(() => {
    if (!onBack || !focused || Platform.OS !== 'android') {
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
  }, [onBack, focused]);
}
