import {
  createSight,
  MAX_SCAN_LENGTH,
  OPERATIONS,
  readScan,
} from '../../../core/index.js';
import { gravest, takeScans } from './takeScans.js';
import { tickActions } from './tickActions.js';

const BUZZ = {
  accept: 'accepted',
  warn: 'warning',
  confirm: 'warning',
  refuse: 'refused',
};

const isTaken = ({ outcome }) => outcome === 'accept' || outcome === 'warn';

/** What the Scan screen does. `turn` runs a task on the open draft, in order. */
export function scanActions({ app, turn, set, get }) {
  const isPresented = createSight();
  let feedbackId = 0;
  let gathering;

  function signal(open, verdicts) {
    const feedback = { ...gravest(verdicts), id: ++feedbackId };
    const taken = verdicts.some(isTaken);
    const completes =
      taken &&
      open.event.config.autoNextOnComplete &&
      open.draft.picking()?.exact;
    open.publish({
      feedback,
      prompt: open.prompt ?? null,
      ...(completes && { completedBy: feedback.id }),
    });
    if (BUZZ[feedback.outcome]) {
      app.device.buzz(BUZZ[feedback.outcome]);
    }
    return verdicts;
  }

  const take = async (open, scans) =>
    signal(open, await takeScans(open, scans));

  /** Scans that arrive during a write wait for it together. */
  function enqueue(scan) {
    if (!gathering || gathering.turn !== turn.last) {
      const batch = { scans: [] };
      batch.turn = turn(open => {
        if (gathering === batch) {
          gathering = undefined;
        }
        return take(open, batch.scans);
      });
      gathering = batch;
    }
    const at = gathering.scans.push(scan) - 1;
    return gathering.turn.then(verdicts => verdicts?.[at]);
  }

  return {
    /**
     * Takes a read from the camera, a 'scanner' or 'typed' text. Resolves to its
     * verdict once that is stored, or to undefined for a label held in view.
     */
    async scan({ text, source = 'camera', format }) {
      const time = app.workspace().now();
      const reading = readScan(text, { source, format, today: new Date(time) });
      if (
        source === 'camera' &&
        !isPresented(
          `${get().event?.id} ${reading.key ?? text}`,
          app.device.now(),
        )
      ) {
        return undefined;
      }
      return enqueue({
        reading,
        text: text.slice(0, MAX_SCAN_LENGTH),
        source,
        time,
      });
    },

    /** Answers `prompt`, whose reason is 'parent' or 'join'. */
    answer: yes =>
      turn(async open => {
        const { prompt } = open;
        open.prompt = undefined;
        set({ prompt: null });
        if (yes && prompt) {
          await take(open, [{ ...prompt.scan, confirmed: prompt.reason }]);
        }
      }),

    remove: key =>
      turn(async open => {
        const code = open.draft.codes.get(key);
        if (code) {
          await open.change({ removed: [key] });
          set({ removed: code });
        }
      }),

    /** Puts `removed` back in its place, if it still passes. */
    undoRemove: () =>
      turn(async open => {
        const code = get().removed;
        set({ removed: null });
        if (code && open.draft.needsParent) {
          // A verdict would make it the parent. The next one is judged against it.
          await open.change({ added: [code] });
        } else if (code) {
          const reading = { ...code, ok: true };
          await take(open, [{ reading, text: code.raw, code }]);
          open.rebuild(open.codes.sort((a, b) => a.seq - b.seq));
        }
      }),

    /** 'case' or 'pallet', for an SSCC whose contents are unknown. */
    setLevel: (key, level) =>
      turn(async open => {
        const code = open.draft.codes.get(key);
        if (code) {
          await open.change({ added: [{ ...code, level }] });
        }
      }),

    /** The next scan becomes the parent. An aggregation keeps its children. */
    replaceParent: () =>
      turn(open =>
        open
          .change({
            fields: { parent: null, allChildren: false },
            removed:
              OPERATIONS[open.event.op].effect === 'pack'
                ? []
                : open.codes.map(code => code.key),
          })
          .then(() => set({ removed: null })),
      ),

    ...tickActions({ turn, take, signal }),
  };
}
