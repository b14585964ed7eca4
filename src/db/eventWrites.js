import moment from 'moment';
import { applyEvent, keysOf, OPERATIONS } from '../../core/index.js';
import {
  deleteMissing,
  insertCodes,
  insertEvent,
  insertFindings,
  updateEvent,
} from './eventRows.js';
import { changesOnTop } from './localEvents.js';

/** The part of the ledger that saves new events. */
export function eventWrites({
  events,
  counts,
  source,
  meta,
  inOrder,
  commit,
  applyLocal,
  viewToChange,
}) {
  async function reportOn(event, codes, view) {
    const { report, others } = await counts.report(event, codes, view, source);
    const facts = { eventCount: others.length + 1, stockAt: meta().lastSyncAt };
    return { others, report: { ...report, ...facts } };
  }

  /** Whether another local event has a step after this one's first. */
  async function overlapsOthers({ parent, codes, eventTime }) {
    const start = codes.reduce(
      (first, code) => Math.min(first, code.scannedAt),
      parent?.scannedAt ?? eventTime,
    );
    return start <= (await events.latestNotIncluded());
  }

  /** What saving makes of an event: its new fields and its changes to stock. */
  async function effectsOf(event, codes, eventTime, knownView) {
    const tzOffset = moment(eventTime).format('Z');
    const timed = { ...event, eventTime, tzOffset, codes };
    const view = await viewToChange(keysOf(timed), knownView);
    const { before, flags } = applyEvent(timed, view);
    const fields = {
      status: 'pending',
      eventTime,
      listedAt: eventTime,
      tzOffset,
      flags,
      codeCount: codes.length,
    };
    if (OPERATIONS[event.op].onlyCounts || !(await overlapsOthers(timed))) {
      return { fields, view, changes: changesOnTop(before, view) };
    }
    const { changes, results } = await applyLocal([
      timed,
      ...(await events.notIncluded()),
    ]);
    return { fields: { ...fields, flags: results[0].flags }, view, changes };
  }

  return {
    inventoryOf: (event, codes, view) =>
      inOrder(async () => (await reportOn(event, codes, view)).report),

    /** Makes a draft pending, with `edits` to its fields, in one transaction. */
    confirm: (event, codes, time, edits, draftView) =>
      inOrder(async () => {
        // Confirm comes after every stored scan, whatever the clock has done.
        const eventTime = Math.max(time, (await events.latestTime()) + 1);
        const { fields, view, changes } = await effectsOf(
          { ...event, ...edits },
          codes,
          eventTime,
          draftView,
        );
        let findings = [];
        if (OPERATIONS[event.op].onlyCounts) {
          const { report, others } = await reportOn(event, codes, view);
          const { missing, extra, ...totals } = report;
          fields.report = totals;
          findings = deleteMissing(others).concat(
            insertFindings(event.id, { missing, extra }),
          );
        }
        const saved = updateEvent(event.id, { ...edits, ...fields });
        await commit(changes, [saved, ...findings]);
      }),

    /** Saves an event that was never a draft. All its steps are at `time`. */
    record: (event, time, scanned = []) =>
      inOrder(async () => {
        const [parent, ...codes] = [event.parent, ...scanned].map(code => ({
          ...code,
          scannedAt: time,
        }));
        const { fields, changes } = await effectsOf(
          { ...event, parent, parentKey: parent.key },
          codes,
          time,
        );
        await commit(changes, [
          ...insertEvent({ ...event, parent, ...fields }),
          ...insertCodes(event.id, codes),
        ]);
      }),
  };
}
