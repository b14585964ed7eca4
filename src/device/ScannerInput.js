import { useRef } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import useKeptFocus from './useKeptFocus';
import useKeystrokes from './useKeystrokes';

// These keyboards neither suggest words nor curl quotes.
const PLAIN_KEYBOARD = Platform.select({
  android: 'visible-password',
  ios: 'ascii-capable',
});

/** An invisible field for scanners that type like a keyboard. */
export default function ScannerInput({ onRead }) {
  const field = useRef(null);
  const hasFocus = useRef(false);
  useKeptFocus(field, hasFocus);
  const [keystrokes, keyHandlers] = useKeystrokes(
    read => {
      onRead(read);
      return true;
    },
    () => field.current.clear(),
  );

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
      // react-native-web knows only this older name.
      blurOnSubmit={false}
      onFocus={() => (hasFocus.current = true)}
      onBlur={() => {
        hasFocus.current = false;
        keystrokes.abandon();
      }}
      onSubmitEditing={keystrokes.submit}
      {...keyHandlers}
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
