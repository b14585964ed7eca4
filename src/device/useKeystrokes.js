import { useEffect, useRef, useState } from 'react';
import { trackKeystrokes } from './keystrokes.js';
import { keyTimeOf } from './keyTime';

/** A `trackKeystrokes` for the life of a field, and the TextInput props that feed it. */
export default function useKeystrokes(onRead, clearField) {
  const latest = useRef(onRead);
  useEffect(() => {
    latest.current = onRead;
  });
  const [keystrokes] = useState(() =>
    trackKeystrokes({
      onRead: (read, isKeyByKey) => latest.current(read, isKeyByKey),
      clearField,
    }),
  );
  useEffect(() => keystrokes.abandon, [keystrokes]);

  return [
    keystrokes,
    {
      // Android's ScannerKeys.kt finds the field by this name.
      nativeID: 'takes-scans',
      onChange: event =>
        keystrokes.change(event.nativeEvent.text, keyTimeOf(event)),
      // In a browser. On phones the native projects turn Tab into text.
      onKeyPress(event) {
        if (event.nativeEvent.key === 'Tab' && keystrokes.submit()) {
          event.preventDefault();
        }
      },
    },
  ];
}
