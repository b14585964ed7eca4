import { readScan } from '../../core/index.js';

// Scanners send a key every 1 to 30 ms; quick typists stay well above this.
const HUMAN_GAP_MS = 60;

// Bluetooth and a busy thread cause a few long gaps; a person causes many.
const HUMAN_SHARE = 1 / 3;

// Fewer keys than this say nothing about speed.
const SHORTEST_SCAN = 4;

// A field ignores clear() once newer keys have arrived, and does not say so.
// Only its text can tell, so it is cleared when it holds more than any one
// label could repeat. After a single scan, serial 12 following serial 1 would
// look like a field that had kept its text.
const CLEAR_ABOVE = 256;

// The silence that ends a scan. Unless the last scan ended that way too, a
// silence is more likely a stall of the scanner's radio, so it gets longer.
const PAUSE_MS = 300;
const STALL_MS = 800;

// Silence is counted in ticks, since keys may be waiting behind a busy thread.
const TICK_MS = 50;

// Some scanners, such as Zebra's DataWedge, send these as text and not as keys.
const END = /[\r\n\t]/;

const namesUnit = text => Boolean(readScan(text, { source: 'scanner' }).key);

/** Most gaps are short, or else their mean is: a busy phone hands keys over in bursts. */
const isQuick = (length, { slowKeys, firstAt, lastAt }) =>
  length >= SHORTEST_SCAN &&
  (slowKeys < length * HUMAN_SHARE ||
    lastAt - firstAt < (length - 1) * HUMAN_GAP_MS);

/**
 * Splits the growing text of one field into scans, and judges their speed.
 * `onRead` gets `{ text, source }`, and whether the text came key by key.
 */
export function trackKeystrokes({ onRead, clearField }) {
  let consumed = '';
  let isClearing = false;
  let unread = '';
  let silenceLimit = STALL_MS;
  let timer;
  /** The keys since the last silence. */
  let run;

  function startRun() {
    clearInterval(timer);
    run = { start: unread.length, changes: 0, slowKeys: 0 };
  }

  function reset(text = '') {
    consumed = text;
    unread = '';
    startRun();
  }

  function pendingRead() {
    const text = unread.slice(run.start);
    if (!isQuick(text.length, run)) {
      return { text: unread, source: 'typed' };
    }
    // Keys from before the silence are stray, unless a check digit shows that a
    // scanner stalled after its first few.
    const hasStalled =
      run.start > 0 &&
      run.start < SHORTEST_SCAN &&
      namesUnit(unread) &&
      !namesUnit(text);
    return { text: hasStalled ? unread : text, source: 'scanner' };
  }

  function end(nextSilenceLimit) {
    const read = pendingRead();
    const isKeyByKey = run.changes >= SHORTEST_SCAN;
    silenceLimit = nextSilenceLimit;
    reset(consumed + unread);
    if (clearField && consumed.length > CLEAR_ABOVE) {
      isClearing = true;
      clearField();
    }
    return read.text !== '' && onRead(read, isKeyByKey);
  }

  // A person pauses in the middle of a serial, so typing waits for Enter.
  function awaitSilence() {
    let silence = 0;
    clearInterval(timer);
    timer = setInterval(() => {
      silence += TICK_MS;
      if (silence < silenceLimit) {
        return;
      }
      if (pendingRead().source === 'scanner') {
        end(PAUSE_MS);
      } else {
        startRun();
      }
    }, TICK_MS);
  }

  function unreadIn(text) {
    if (!text.startsWith(consumed)) {
      const isBackspace = !isClearing && consumed.startsWith(text);
      consumed = isBackspace ? text : '';
      isClearing = false;
    }
    return text.slice(consumed.length);
  }

  function grow(text, at) {
    // Android merges changes that wait for JavaScript.
    const added = text.length - unread.length;
    if (added > 0 && (at - run.lastAt) / added > HUMAN_GAP_MS) {
      run.slowKeys += added;
    }
    unread = text;
    run.start = Math.min(run.start, text.length);
    run.changes += 1;
    run.firstAt = text === '' ? undefined : (run.firstAt ?? at);
    run.lastAt = text === '' ? undefined : at;
  }

  startRun();
  return {
    /** `at` is when the key arrived, which can be long before it is handled. */
    change(text, at) {
      let rest = unreadIn(text);
      for (let to = rest.search(END); to >= 0; to = rest.search(END)) {
        grow(rest.slice(0, to), at);
        end(STALL_MS);
        consumed += rest[to];
        rest = rest.slice(to + 1);
      }
      grow(rest, at);
      awaitSilence();
    },

    /** Enter or Tab. Gives what `onRead` returns, or false if there was no text. */
    submit: () => end(STALL_MS),

    /** A scan that lost its field half way could read as a shorter serial. */
    abandon: () => reset(consumed + unread),

    /** Starts afresh with the field's `text`. */
    reset,
  };
}
