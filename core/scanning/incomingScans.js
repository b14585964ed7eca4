import { labelOf } from '../gs1/index.js';
import { levelOf } from '../stock/contents.js';
import { Joiner, lackOf } from './joiner.js';
import { includesScan, keptFacts, textOf } from './labelFacts.js';
import {
  isAccepted,
  refusalWhileAsking,
  textRefusal,
  verdictOn,
} from './verdict.js';

const MAX_LISTED = 100;
const NOT_ADDED = ['lapse', 'skip', 'refuse'];
const NONE = Object.freeze([]);

/** Stands in for the scan of a code that was chosen on the screen. */
export const tickedScan = key => ({
  reading: { ok: true, key },
  texts: [labelOf(key)],
  source: 'ticked',
});

/** The fields of a stored code that come from its scan. */
export const codeFrom = (scan, view) => ({
  key: scan.reading.key,
  raw: textOf(scan),
  level: levelOf(scan.reading.key, view),
  ...keptFacts(scan.reading),
  manual: scan.source === 'typed' || scan.source === 'ticked',
  ticked: scan.source === 'ticked',
});

/**
 * The part of a draft that holds the scans which are not rows: those that wait
 * for the rest of their label or for an answer, and those that were not added.
 *
 * A scan goes through `join`, which needs no stock. Each scan that this gives
 * goes through `judge`, once the draft's view holds its key.
 */
export class IncomingScans {
  constructor(draft, newId) {
    this.draft = draft;
    this.newId = newId;
    this.joiner = new Joiner(draft);
    /** Verdicts that need an answer, oldest first, each with its `scan`. */
    this.questions = [];
  }

  /** The verdicts on scans that were not added, newest first. */
  get notAdded() {
    return this.draft.notes.notAdded ?? NONE;
  }

  /** `{ reason, reading }` of a barcode that waits for the rest of its label. */
  get waiting() {
    const reading = this.joiner.waiting?.reading;
    return reading ? { reason: lackOf(reading), reading } : null;
  }

  get question() {
    const { draft } = this;
    return draft.asksAboutContents
      ? { reason: 'contents', key: draft.event.parentKey }
      : (this.questions[0] ?? null);
  }

  /** Lists the waiting barcode as not added, if its time is over by `now`. */
  stopWaiting(now) {
    this.joiner.stopWaiting(now).forEach(scan => this.judge(scan));
  }

  join(scan) {
    const { reading } = scan;
    const refusal = textRefusal(scan, this.draft.event);
    if (refusal) {
      return this.refuse(scan, refusal);
    }
    if (reading.key) {
      // The camera has seen which label it is.
      this.questions = this.questions.filter(
        asked => asked.reason !== 'label' || !includesScan(scan, asked.scan),
      );
    }
    if (this.question && !scan.stillInView) {
      return this.refuse(scan, refusalWhileAsking(reading, this.draft));
    }
    return reading.doubt
      ? [{ ...scan, verdict: { outcome: 'confirm', reason: 'separator' } }]
      : this.joiner.add(scan);
  }

  refuse(scan, verdict) {
    this.joiner.interrupt();
    return [{ ...scan, verdict }];
  }

  /** Gives the verdict and acts on it. A new row is dated `time`. */
  judge({ verdict: given, ...scan }, time) {
    const verdict = given ?? verdictOn(scan, time, this.draft);
    verdict.text = textOf(scan);
    if (isAccepted(verdict)) {
      this.accept(scan, time, verdict);
    } else if (verdict.outcome === 'confirm') {
      this.questions = this.questions
        .filter(({ key }) => !key || key !== verdict.key)
        .concat({ ...verdict, scan });
    } else if (NOT_ADDED.includes(verdict.outcome)) {
      this.list(verdict);
    }
    return verdict;
  }

  accept(scan, time, { key, asParent }) {
    const { draft } = this;
    const earlier = draft.codeOf(key);
    const code = scan.code ?? {
      id: this.newId(),
      seq: draft.nextSeq,
      scannedAt: time,
      ...earlier,
      ...codeFrom(scan, draft.view),
      // The operator may have set it.
      ...(earlier && { level: earlier.level }),
    };
    if (asParent) {
      draft.setParent(code);
    } else {
      draft.put(code);
    }
    this.unlist(
      listed => listed.key === key || scan.texts.includes(listed.text),
    );
  }

  /** The same code is listed once, with its latest reason. */
  list(verdict) {
    const subject = verdict.key ?? verdict.text;
    this.unlist(listed => (listed.key ?? listed.text) === subject);
    this.draft.addNotes({
      notAdded: [verdict, ...this.notAdded].slice(0, MAX_LISTED),
    });
    return verdict;
  }

  unlist(test) {
    if (this.notAdded.some(test)) {
      this.draft.addNotes({
        notAdded: this.notAdded.filter(listed => !test(listed)),
      });
    }
  }

  /**
   * Answers the open question, and gives the scans to judge. `choice` is false
   * for no, and undefined for a question that was closed. Otherwise it is true,
   * or for 'label' a key or 'next', or for 'separator' the reading that is printed.
   */
  answer(choice, now) {
    const { draft, joiner } = this;
    const { reason, scan, keys, order, containerKey } = this.question;
    if (reason === 'contents') {
      if (choice === undefined) {
        draft.clearParent();
      } else {
        draft.setFields({ keepContents: choice });
      }
      return [];
    }
    this.questions = this.questions.slice(1);
    if (reason === 'label') {
      if (choice && choice !== 'next') {
        draft.keepLabelOrder(order);
      }
      return joiner.assign(scan, choice === true ? keys[0] : choice, now);
    }
    if (!choice) {
      joiner.interrupt();
      return [];
    }
    if (reason === 'separator') {
      return joiner.add({ ...scan, reading: choice, seenAt: now });
    }
    const answered = containerKey ? tickedScan(containerKey) : scan;
    return [{ ...answered, confirmed: reason !== 'join' }];
  }
}
