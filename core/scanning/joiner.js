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

const ruled = (scan, outcome, reason, facts) => ({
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

const notJoined = part => ruled(part, 'lapse', lackOf(part.reading));

const ofAnotherLabel = scan => ruled(scan, 'skip', 'several_labels');

const whichLabel = (part, keys, order) =>
  ruled(part, 'confirm', 'label', { keys, order });

/**
 * Joins the barcodes of a label that are read one after another. Its methods
 * give the scans to act on. One that has a `verdict` is not judged further, and
 * one that `completes` adds to a label that was read before.
 *
 * A draft's `labelOrder` is 'keyFirst' or 'keyLast' once the operator has said
 * whether they scan the SSCC or serial before the other barcodes or after them.
 */
export class Joiner {
  constructor(draft) {
    this.draft = draft;
    /** The scan that waits for its key. */
    this.waiting = undefined;
    /** The last scans that had one, newest first, accepted or not. */
    this.recent = [];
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

  /** The answer to `whichLabel`: a key, 'next', or false for neither. */
  assign(part, choice, now) {
    const answered = { ...part, seenAt: now };
    if (choice === 'next') {
      return this.wait(answered, { isRepeat: false, mustAsk: false });
    }
    return [choice ? this.complete(choice, answered) : notJoined(part)];
  }

  forget(key) {
    this.recent = this.recent.filter(({ reading }) => reading.key !== key);
  }

  /** All that has been read of a label, from its row if it has one. */
  labelOf(key) {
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
    return scan;
  }

  complete(key, scan) {
    const whole = joined(this.labelOf(key), scan);
    return this.remember({ ...whole, completes: true });
  }

  /** The keys of the recent labels to which a part could belong. */
  lacking({ reading, seenAt }) {
    return this.recent
      .filter(scan => seenAt - scan.seenAt <= JOIN_WINDOW_MS)
      .map(scan => scan.reading.key)
      .filter(key => addsTo(this.labelOf(key).reading, reading));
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
    const earlier = scan.texts.length > 1 && this.labelOf(key);
    return earlier && addsTo(earlier.reading, scan.reading)
      ? this.complete(key, scan)
      : this.remember(scan);
  }

  addToHeldLabel(scan) {
    const { key } = scan.reading;
    const earlier = this.labelOf(key);
    if (earlier && addsTo(earlier.reading, scan.reading)) {
      return [this.complete(key, scan)];
    }
    return earlier && differ(earlier.reading, scan.reading)
      ? [ofAnotherLabel(scan)]
      : [];
  }

  addPart(part) {
    const { waiting } = this;
    const whole =
      waiting && fit(waiting.reading, part.reading) && joined(waiting, part);
    if (whole?.reading?.key) {
      this.waiting = undefined;
      const { key } = whole.reading;
      return [
        waiting.mustAsk
          ? ruled(this.remember(whole), 'confirm', 'join', { key })
          : this.present(whole),
      ];
    }

    const order = this.draft.labelOrder;
    const keys = this.lacking(part);
    const [last] = this.recent;
    const continues = whole && !waiting.isRepeat;
    if (keys.length > 0 && order !== 'keyLast' && !continues) {
      const isClear = keys.length === 1 && keys[0] === last.reading.key;
      return [
        ...this.stopWaiting(),
        order && isClear
          ? this.complete(keys[0], part)
          : whichLabel(part, keys, 'keyFirst'),
      ];
    }

    const lastLabel = last && this.labelOf(last.reading.key).reading;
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
    return [ruled(part, 'hint', lackOf(part.reading))];
  }
}
