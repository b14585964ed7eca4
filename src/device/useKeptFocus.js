import { useEffect } from 'react';
import { TextInput } from 'react-native';

const REFOCUS_MS = 200;

/**
 * Gives the focus back to `field`, since the camera and dialogs take it for good.
 * A field in which the operator is typing keeps it. `hasFocus` follows its events.
 */
export default function useKeptFocus(field, hasFocus) {
  useEffect(() => {
    const timer = setInterval(() => {
      // React Native records a focus when it is asked for, even if the platform
      // then refuses it, and ignores focus() until that record is cleared.
      if (!hasFocus.current && field.current?.isFocused()) {
        field.current.blur();
      }
      if (!TextInput.State.currentlyFocusedInput()) {
        field.current?.focus();
      }
    }, REFOCUS_MS);
    return () => clearInterval(timer);
  }, [field, hasFocus]);
}
