import { partsOf } from '../gs1/index.js';
import {
  addsTo,
  differ,
  fit,
  includesScan,
  joined,
  keptFacts,
} from './labelFacts.js';

export const JOIN_WINDOW_MS = 10000;

/** As many as a question has room to offer. */
const RECENT_LABELS = 3;

const withVerdict = (scan, outcome, reason, facts) => ({
  ...scan,
  verdict: { outcome, reason, ...facts },
});

/** What a barcode with no key lacks, which is also what to scan next. */
export function lackOf({ gtin, serial }) {
  if (serial) {
    return 'serial_only';
  }
  return gtin ? 'product' : 'details';
}

const notJoined = part => withVerdict(part, 'lapse', lackOf(part.reading));

const ofAnotherLabel = scan => withVerdict(scan, 'skip', 'several_labels');

const whichLabel = (part, keys, order) =>
  withVerdict(part, 'confirm', 'label', { keys, order });

/**
 * Joins the barcodes of a label that are read one after another. Its methods
 * give the scans to act on. One that has a `verdict` is not judged further, and
 * one that `completes` adds to a label that was read before. A part is a scan
 * with no key.
 *
 * A draft's `labelOrder` is 'keyFirst' or 'keyLast' once the operator has said
 * whether they scan the SSCC or serial before the other barcodes or after them.
 */
export class Joiner {
  constructor(draft) {
    this.draft = draft;
    /**
     * The part that waits for its key. It `isRepeat` if the last label says the
     * same, and `mustAsk` if no order can tell whose it is.
     */
    this.waiting = undefined;
    /** The last scans that had a key, newest first, accepted or not. */
    this.recent = [];
    /** Whether a scan that could not be used has come since the last of those. */
    this.isInterrupted = false;
  }

  add(scan) {
    const lapsed = this.stopWaiting(scan.seenAt);
    if (scan.reading.key) {
      return lapsed.concat(this.addUnit(scan));
    }
    return lapsed.concat(
      scan.amongOthers ? ofAnotherLabel(scan) : this.addPart(scan),
    );
  }

  /** Gives up on the waiting scan if its time is over by `now`. */
  stopWaiting(now = Infinity) {
    const { waiting } = this;
    if (!waiting || now - waiting.seenAt <= JOIN_WINDOW_MS) {
      return [];
    }
    this.waiting = undefined;
    // A camera sees again, in passing, barcodes that the last row already has.
    return waiting.isRepeat && waiting.source === 'camera'
      ? []
      : [notJoined(waiting)];
  }

  /** A scan that could not be used may be the key of the parts around it. */
  interrupt() {
    this.waiting &&= { ...this.waiting, mustAsk: true };
    this.isInterrupted = true;
  }

  /**
   * The answer to `whichLabel`: a key, 'next', or false for neither. `follows`
   * is the part that was waiting when this one came.
   */
  assign({ follows, ...part }, choice, now) {
    const answered = { ...part, seenAt: now };
    if (choice !== 'next') {
      const result = choice ? this.complete(choice, answered) : notJoined(part);
      return follows ? [notJoined(follows), result] : [result];
    }
    this.draft.keepLabelOrder(follows?.reading.serial ? 'keyFirst' : 'keyLast');
    const whole = follows ? joined(follows, answered) : answered;
    const mustAsk = Boolean(follows?.mustAsk);
    return whole.reading.key
      ? [this.presentJoined(whole, mustAsk)]
      : this.wait(whole, { isRepeat: false, mustAsk });
  }

  forget(key) {
    this.recent = this.recent.filter(({ reading }) => reading.key !== key);
  }

  /** All that has been read of a label, from its row if it has one. */
  readSoFar(key) {
    const code = this.draft.codeOf(key);
    return code
      ? {
          reading: { key, ...partsOf(key), ...keptFacts(code) },
          texts: code.raw.split(' '),
          source: code.manual ? 'typed' : undefined,
        }
      : this.recent.find(({ reading }) => reading.key === key);
  }

  remember(scan) {
    this.forget(scan.reading.key);
    this.recent = [scan, ...this.recent].slice(0, RECENT_LABELS);
    this.isInterrupted = false;
    return scan;
  }

  complete(key, scan) {
    const whole = joined(this.readSoFar(key), scan);
    return this.remember({ ...whole, completes: true });
  }

  /** The keys of the recent labels to which a part could belong. */
  lacking({ reading, seenAt }) {
    return this.recent
      .filter(scan => seenAt - scan.seenAt <= JOIN_WINDOW_MS)
      .map(scan => scan.reading.key)
      .filter(key => addsTo(this.readSoFar(key).reading, reading));
  }

  addUnit(scan) {
    const { waiting } = this;
    const endsWait = waiting && includesScan(scan, waiting);
    if (scan.stillInView && !endsWait) {
      return this.addToHeldLabel(scan);
    }
    if (!waiting || !fit(scan.reading, waiting.reading)) {
      return [...this.stopWaiting(), this.present(scan)];
    }
    this.waiting = undefined;
    if (!addsTo(scan.reading, waiting.reading)) {
      return [this.present(scan)];
    }
    if (scan.amongOthers) {
      return [this.present(scan), ofAnotherLabel(waiting)];
    }
    // With no order to go by, a repeat may be a second read of the last label.
    const order = this.draft.labelOrder;
    if (waiting.mustAsk || (order ? order === 'keyFirst' : waiting.isRepeat)) {
      const unit = this.present(scan);
      const keys = this.lacking(waiting);
      return keys.length > 0
        ? [unit, whichLabel(waiting, keys, 'keyLast')]
        : [unit, notJoined(waiting)];
    }
    return [this.present(joined(waiting, scan))];
  }

  /** A label that comes back with a barcode that its row lacked is no duplicate. */
  present(scan) {
    const { key } = scan.reading;
    const earlier = scan.texts.length > 1 && this.readSoFar(key);
    return earlier && addsTo(earlier.reading, scan.reading)
      ? this.complete(key, scan)
      : this.remember(scan);
  }

  /** A GTIN and a serial that were read apart. */
  presentJoined(whole, mustAsk) {
    const { key } = whole.reading;
    return mustAsk
      ? withVerdict(this.remember(whole), 'confirm', 'join', { key })
      : this.present(whole);
  }

  addToHeldLabel(scan) {
    const { key } = scan.reading;
    const earlier = this.readSoFar(key);
    if (earlier && addsTo(earlier.reading, scan.reading)) {
      return [this.complete(key, scan)];
    }
    return earlier && differ(earlier.reading, scan.reading)
      ? [ofAnotherLabel(scan)]
      : [];
  }

  addPart(part) {
    const { waiting } = this;
    const order = this.draft.labelOrder;
    const keys = this.lacking(part);
    const [last] = this.recent;
    const fitsLast = keys.length > 0 && keys[0] === last.reading.key;
    const whole =
      waiting && fit(waiting.reading, part.reading) && joined(waiting, part);
    const continues = whole && (whole.reading.key || !waiting.isRepeat);

    if (continues && fitsLast && !order) {
      this.waiting = undefined;
      return [whichLabel({ ...part, follows: waiting }, keys)];
    }
    if (continues && whole.reading.key) {
      this.waiting = undefined;
      return [this.presentJoined(whole, waiting.mustAsk)];
    }
    if (!continues && keys.length > 0 && order !== 'keyLast') {
      const isClear = fitsLast && keys.length === 1 && !this.isInterrupted;
      return [
        ...this.stopWaiting(),
        order && isClear
          ? this.complete(keys[0], part)
          : whichLabel(part, keys, 'keyFirst'),
      ];
    }

    const lastLabel = last && this.readSoFar(last.reading.key).reading;
    const isRepeat =
      Boolean(last) &&
      part.seenAt - last.seenAt <= JOIN_WINDOW_MS &&
      fit(lastLabel, part.reading) &&
      !addsTo(lastLabel, part.reading);
    // No order settles it after a frame of several labels, or two labels' details in a row.
    const mustAsk =
      (keys.length > 0 && last.amongOthers) ||
      Boolean(
        waiting && (waiting.mustAsk || differ(waiting.reading, part.reading)),
      );
    return whole
      ? this.wait(whole, { isRepeat: isRepeat || waiting.isRepeat, mustAsk })
      : [...this.stopWaiting(), ...this.wait(part, { isRepeat, mustAsk })];
  }

  wait(part, marks) {
    this.waiting = { ...part, ...marks };
    return [withVerdict(part, 'hint', lackOf(part.reading))];
  }
}
