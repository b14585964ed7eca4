import { labelOf } from '../../../core/index.js';

const ticked = (open, key) => ({
  reading: { ok: true, key },
  text: labelOf(key),
  source: 'ticked',
  time: open.workspace.now(),
});

/** A disaggregation's checkboxes. A tick is judged and signalled as a scan is. */
export function tickActions({ turn, take, signal }) {
  /** "All but one" is a row for each of the others, which the limit counts. */
  async function tickAllBut(open, key) {
    const { limit, count } = open.draft;
    const others = open.view
      .childrenOf(open.event.parentKey)
      .filter(other => other !== key);
    if (count + others.length > limit) {
      signal(open, [{ outcome: 'refuse', reason: 'too_many_to_tick', limit }]);
      return;
    }
    await open.change({ fields: { allChildren: false } });
    if (others.length > 0) {
      await take(
        open,
        others.map(other => ticked(open, other)),
      );
    }
  }

  return {
    /** "All" means whatever the parent holds, known here or not. */
    setAllChildren: allChildren =>
      turn(open =>
        open.change({
          fields: { allChildren },
          removed: open.codes.map(code => code.key),
        }),
      ),

    toggleChild: key =>
      turn(async open => {
        if (open.draft.codes.has(key)) {
          await open.change({ removed: [key] });
        } else if (open.event.allChildren) {
          await tickAllBut(open, key);
        } else {
          await take(open, [ticked(open, key)]);
        }
      }),
  };
}
