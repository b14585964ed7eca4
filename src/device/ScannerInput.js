import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { trackKeystrokes } from './keystrokes.js';

const REFOCUS_MS = 200;

// These keyboards neither suggest words nor curl quotes.
const PLAIN_KEYBOARD = Platform.select({
  android: 'visible-password',
  ios: 'ascii-capable',
});

const focusedField = Platform.select({
  web: () => TextInput.State.currentlyFocusedField(),
  default: () => TextInput.State.currentlyFocusedInput(),
});

/** An invisible field for scanners that type like a keyboard, then Enter. */
export default function ScannerInput({ onRead }) {
  const field = useRef(null);
  const [keystrokes] = useState(() =>
    trackKeystrokes(() => field.current.clear()),
  );

  // The camera and dialogs take the focus and never hand it back. A field in
  // which the operator is typing keeps it.
  useEffect(() => {
    const timer = setInterval(() => {
      if (!focusedField()) {
        field.current?.focus();
      }
    }, REFOCUS_MS);
    return () => clearInterval(timer);
  }, []);

  function submit(event) {
    const read = keystrokes.submit(event.nativeEvent.text);
    if (read) {
      onRead(read);
    }
  }

  return (
    <TextInput
      ref={field}
      testID="scanner-input"
      style={styles.hidden}
      aria-hidden
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      caretHidden
      contextMenuHidden
      keyboardType={PLAIN_KEYBOARD}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChange={event =>
        keystrokes.change(event.nativeEvent.text, event.timeStamp)
      }
      onSubmitEditing={submit}
    />
  );
}

const styles = StyleSheet.create({
  hidden: {
    position: 'absolute',
    width: 1,
    height: 1,
    padding: 0,
    opacity: 0,
    pointerEvents: 'none',
  },
});
