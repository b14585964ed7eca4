// Scanners send a key every 1 to 30 ms; quick typists stay well above this.
const HUMAN_GAP_MS = 60;

// Bluetooth and a busy thread cause a few long gaps; a person causes many.
const HUMAN_SHARE = 1 / 3;

// A field ignores clear() once newer keys have arrived, and does not say so.
// Only its text can tell, so it is cleared when it holds more than any one
// label could repeat. After a single scan, serial 12 following serial 1 would
// look like a field that had kept its text.
const CLEAR_ABOVE = 256;

/** Splits the growing text of one field into scans, and judges their speed. */
export function trackKeystrokes(clearField) {
  let consumed = '';
  let isClearing = false;
  let length = 0;
  let slowKeys = 0;
  let lastAt;

  function unread(text) {
    if (!text.startsWith(consumed)) {
      const isBackspace = !isClearing && consumed.startsWith(text);
      consumed = isBackspace ? text : '';
      isClearing = false;
    }
    return text.slice(consumed.length);
  }

  return {
    /** `at` is when the key arrived, which can be long before it is handled. */
    change(text, at) {
      // Android merges changes that wait for JavaScript.
      const added = unread(text).length - length;
      if (length > 0 && added > 0 && (at - lastAt) / added > HUMAN_GAP_MS) {
        slowKeys += added;
      }
      length += added;
      lastAt = at;
    },

    /** Gives the scan that Enter ended, or nothing after a bare Enter. */
    submit(text) {
      const scan = unread(text);
      const isTyped = slowKeys >= scan.length * HUMAN_SHARE;
      consumed = text;
      length = 0;
      slowKeys = 0;
      if (text.length > CLEAR_ABOVE) {
        isClearing = true;
        clearField();
      }
      return scan
        ? { text: scan, source: isTyped ? 'typed' : 'scanner' }
        : undefined;
    },
  };
}
