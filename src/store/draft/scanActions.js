import {
  createFrameReader,
  isAccepted,
  isSignalled,
  JOIN_WINDOW_MS,
  MAX_SCAN_LENGTH,
  mostSerious,
  refuse,
  tickedScan,
  withLabelFacts,
} from '../../../core/index.js';
import { judgeAndSave } from './judging.js';

const SIGNALS = {
  accept: 'accepted',
  warn: 'warning',
  skip: 'warning',
  confirm: 'warning',
  refuse: 'refused',
};

/** The actions that end in verdicts, which the operator is told of. */
export function scanActions(app, queue) {
  const { device } = app;
  // A label that is still in view when the next draft opens is new to that draft.
  const frameReaders = new WeakMap();
  let feedbackId = 0;
  let batch;

  /** `verdicts` has a list for each scan. The operator hears of the most serious. */
  function signal(open, verdicts) {
    const { draft } = open;
    const told = verdicts.flat().filter(isSignalled);
    if (told.length === 0) {
      queue.publish(open);
      return verdicts;
    }
    const feedback = { ...mostSerious(told), id: ++feedbackId };
    const completes =
      told.some(isAccepted) &&
      draft.event.config.autoNextOnComplete &&
      draft.picking()?.exact &&
      !draft.intake.question;
    queue.publish(open, {
      feedback,
      ...(completes && { completedBy: feedback.id }),
    });
    if (SIGNALS[feedback.outcome]) {
      device.buzz(SIGNALS[feedback.outcome]);
    }
    if (told.some(({ outcome }) => outcome === 'hint')) {
      device.after(JOIN_WINDOW_MS + 100, () => stopWaiting(device.elapsed()));
    }
    return verdicts;
  }

  /** Judges the scans that `scansOf(draft, open)` gives once earlier work is done. */
  const judge = scansOf =>
    queue.read(async open =>
      signal(open, await judgeAndSave(open, scansOf(open.draft, open))),
    );

  // Nothing is stored, so nothing can fail.
  const stopWaiting = now =>
    queue.read(open => {
      const { intake } = open.draft;
      intake.joiner.stopWaiting(now).forEach(scan => intake.judge(scan));
      queue.publish(open);
    });

  /** Scans that arrive during a write wait for it together. */
  async function judgeInBatch(scans) {
    if (!batch || batch.done !== queue.last) {
      const next = { scans: [] };
      next.done = queue.read(async open => {
        if (batch === next) {
          batch = undefined;
        }
        const join = scan => open.draft.intake.join(scan);
        return signal(open, await judgeAndSave(open, next.scans, join));
      });
      batch = next;
    }
    const { nextTime } = app.workspace();
    const from = batch.scans.length;
    scans.forEach(scan => batch.scans.push({ ...scan, time: nextTime() }));
    const verdicts = (await batch.done) ?? [];
    return verdicts.slice(from, from + scans.length).flat();
  }

  function scanOf({ text, source = 'camera', format }) {
    const today = new Date(app.workspace().now());
    const { read } = app.useSettings.getState();
    return {
      reading: withLabelFacts(read({ text, source, format }, today), today),
      texts: [text.slice(0, MAX_SCAN_LENGTH)],
      source,
      seenAt: device.elapsed(),
    };
  }

  async function scanFrame(symbols) {
    const { open } = queue;
    if (!open) {
      return [];
    }
    if (!frameReaders.has(open)) {
      frameReaders.set(open, createFrameReader());
    }
    const scans = frameReaders.get(open)(symbols.map(scanOf), device.elapsed());
    return scans.length > 0 ? judgeInBatch(scans) : [];
  }

  const tick = key => tickedScan(key, app.workspace().nextTime());

  /** "All but one" is a row for each of the others, which the limit counts. */
  function ticksForAllBut(key, draft) {
    const { view, event, count, limit } = draft;
    const others = view
      .childrenOf(event.parentKey)
      .filter(each => each !== key);
    if (count + others.length > limit) {
      return [{ ...tick(key), verdict: refuse('too_many_to_tick', { limit }) }];
    }
    draft.setAllChildren(false);
    return others.map(tick);
  }

  return {
    /**
     * Takes a read from the camera, a 'scanner' or 'typed' text. Resolves to its
     * verdict once that is stored, or to undefined for a label held in view.
     */
    async scan(read) {
      const isKeyed = read.source === 'scanner' || read.source === 'typed';
      const verdicts = isKeyed
        ? judgeInBatch([scanOf(read)])
        : scanFrame([read]);
      return (await verdicts).pop();
    },

    /** Takes every `{ text, format }` in one camera frame. Resolves to the verdicts on what is new. */
    scanFrame,

    /** Lists as not added a barcode that still waits for the rest of its label. */
    stopWaiting,

    /** Answers `prompt`, with a choice that `Intake.answer` describes. */
    async answer(choice) {
      if (queue.open?.draft.intake.question?.reason === 'separator' && choice) {
        await app.useSettings.getState().settleDoubt(choice);
        choice = withLabelFacts(choice, new Date(app.workspace().now()));
      }
      await judge(({ intake }, open) => {
        const scans = intake.answer(choice, device.elapsed());
        // The dialog closes first, or it would take the verdict's toast with it.
        queue.publish(open);
        return scans;
      });
    },

    /** Puts the code that was removed last back in its place, if it still passes. */
    undoRemove: () =>
      judge(draft => {
        const code = draft.takeBackRemoved();
        return code
          ? [{ reading: code, texts: [code.raw], time: code.scannedAt, code }]
          : [];
      }),

    /** A disaggregation's checkbox. A tick is judged and signalled as a scan is. */
    toggleChild: key =>
      judge(draft => {
        if (draft.codes.has(key)) {
          draft.remove(key);
          return [];
        }
        return draft.event.allChildren
          ? ticksForAllBut(key, draft)
          : [tick(key)];
      }),
  };
}
