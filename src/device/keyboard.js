import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// iOS also announces a keyboard for the scanner's field, and for the shortcut
// bar that goes with a hardware keyboard.
const LOWEST_KEYBOARD = 120;

const isKeyboard = metrics => metrics?.height >= LOWEST_KEYBOARD;

export function useKeyboardOpen() {
  const [open, setOpen] = useState(
    () => Keyboard.isVisible() && isKeyboard(Keyboard.metrics()),
  );
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event =>
        setOpen(isKeyboard(event.endCoordinates)),
      ),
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

/**
 * Props for a list under a search field. In a browser, `keyboardDismissMode` would
 * also take the field's focus when the list scrolls because a search shortened it.
 */
export const DISMISS_ON_DRAG = { onScrollBeginDrag: () => Keyboard.dismiss() };
