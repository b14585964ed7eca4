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
    const signalled = verdicts.flat().filter(isSignalled);
    if (signalled.length === 0) {
      queue.publish(open);
      return verdicts;
    }
    const feedback = { ...mostSerious(signalled), id: ++feedbackId };
    const completes =
      signalled.some(isAccepted) &&
      draft.event.config.autoNextOnComplete &&
      draft.picking()?.exact &&
      !draft.incoming.question;
    queue.publish(open, {
      feedback,
      ...(completes && { completedBy: feedback.id }),
    });
    if (SIGNALS[feedback.outcome]) {
      device.buzz(SIGNALS[feedback.outcome]);
    }
    if (signalled.some(({ outcome }) => outcome === 'hint')) {
      device.after(JOIN_WINDOW_MS + 100, () =>
        queue.editQuietly(({ incoming }) =>
          incoming.stopWaiting(device.elapsed()),
        ),
      );
    }
    return verdicts;
  }

  /** Judges the scans that `scansOf(draft, open)` gives once earlier work is done. */
  const judge = scansOf =>
    queue.read(async open =>
      signal(open, await judgeAndSave(open, scansOf(open.draft, open))),
    );

  /** Scans that arrive during a write wait for it together. */
  async function judgeInBatch(scans) {
    if (!batch || batch.done !== queue.last) {
      const next = { scans: [] };
      next.done = queue.read(async open => {
        if (batch === next) {
          batch = undefined;
        }
        const join = scan => open.draft.incoming.join(scan);
        return signal(open, await judgeAndSave(open, next.scans, join));
      });
      batch = next;
    }
    const from = batch.scans.length;
    batch.scans.push(...scans);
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

  /** "All but one" is a row for each of the others, which the limit counts. */
  function ticksForAllBut(key, draft) {
    const { view, event, count, limit } = draft;
    const others = view
      .childrenOf(event.parentKey)
      .filter(each => each !== key);
    if (count + others.length > limit) {
      return [
        { ...tickedScan(key), verdict: refuse('too_many_to_tick', { limit }) },
      ];
    }
    draft.setAllChildren(false);
    return others.map(tickedScan);
  }

  return {
    /**
     * Judges a read from the camera, a 'scanner' or 'typed' text. Resolves to its
     * verdict once that is stored, or to undefined for a label held in view.
     */
    async scan(read) {
      const isKeyed = read.source === 'scanner' || read.source === 'typed';
      const verdicts = isKeyed
        ? judgeInBatch([scanOf(read)])
        : scanFrame([read]);
      return (await verdicts).pop();
    },

    /** Judges every `{ text, format }` in one camera frame. Resolves to the verdicts on what is new. */
    scanFrame,

    /** Answers `prompt`, with a choice that `IncomingScans.answer` describes. */
    async answer(choice) {
      const asked = app.useDraft.getState().prompt;
      if (asked?.reason === 'separator' && choice) {
        await app.useSettings.getState().settleDoubt(choice);
        choice = withLabelFacts(choice, new Date(app.workspace().now()));
      }
      await judge(({ incoming }, open) => {
        // A second tap, or one on a question that the camera has since settled.
        if (
          !asked ||
          !incoming.question ||
          incoming.question.scan !== asked.scan
        ) {
          return [];
        }
        const scans = incoming.answer(choice, device.elapsed());
        // The dialog closes first, or it would take the verdict's toast with it.
        queue.publish(open);
        return scans;
      });
    },

    /** Puts the code that was removed last back in its place, if it still passes. */
    undoRemove: () =>
      judge(draft => {
        const code = draft.undoRemove();
        return code ? [{ reading: code, texts: [code.raw], code }] : [];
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
          : [tickedScan(key)];
      }),
  };
}
