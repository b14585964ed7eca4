import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

export function useKeyboardOpen() {
  const [open, setOpen] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return open;
}

/**
 * A scroll view's `keyboardShouldPersistTaps`. Before Android 11 it takes any
 * focused field for an open keyboard, and would spend taps on blurring the
 * hardware scanner's.
 */
export const useTapHandling = () => (useKeyboardOpen() ? 'handled' : 'always');
