import {
  codeFrom,
  confirmedFields,
  failure,
  firstScanOf,
  OPERATIONS,
  reviewOf,
  tickedScan,
} from '../../../core/index.js';
import { newEvent, newId } from './newEvent.js';

const codesOf = draft => Array.from(draft.codes.values());

/** `reviewOf`, with the event's `time` and an inventory's `report`. */
export async function review({ draft, workspace }) {
  const { event, view } = draft;
  const hasReport = OPERATIONS[event.op].onlyCounts && !event.eventTime;
  return {
    ...reviewOf(draft),
    time: event.eventTime ?? workspace.now(),
    report: hasReport
      ? await workspace.ledger.inventoryOf(event, codesOf(draft), view)
      : null,
  };
}

/** Saves a disaggregation, of `childKeys` or of everything, just before a container was scanned. */
export async function unpackBeforeScan(app, open, key, childKeys) {
  const { draft, workspace } = open;
  const time = firstScanOf(key, draft) - 1;
  const { event } = await newEvent(app, 'disaggregation');
  const codes = (childKeys ?? []).map((child, at) => ({
    ...codeFrom(tickedScan(child), draft.view),
    id: newId(),
    seq: at + 1,
  }));
  const tally = draft.summary.emptyTally();
  if (childKeys) {
    codes.forEach(code => tally.add(code, 1));
  } else {
    tally.addContents(key, 1);
  }
  await workspace.ledger.record(
    {
      ...event,
      parent: draft.codeOf(key),
      allChildren: !childKeys,
      totals: tally.levels,
    },
    time,
    codes,
  );
  if (!childKeys) {
    draft.addNotes({ emptied: [...(draft.notes.emptied ?? []), key] });
  }
  await open.reloadStock();
}

/** Makes a draft pending, or puts a failed event back in the queue. */
export async function confirmDraft(app, open, more) {
  const { draft, workspace } = open;
  const obstacle = draft.finishObstacle();
  if (obstacle || Object.keys(draft.problems).length > 0) {
    throw failure(obstacle ?? 'bad_form', 'The event is not complete');
  }
  const fields = { ...confirmedFields(draft), ...more };
  const event = { ...draft.event, ...fields };
  if (event.eventTime) {
    draft.setFields(fields);
    await open.save();
    await app.useEvents.getState().retry(event.id);
  } else if (draft.parentRow?.problem || draft.rows.some(row => row.problem)) {
    throw failure('has_problems', 'Some codes can no longer be confirmed');
  } else {
    // The event is the work of whoever confirms it.
    const edits = { ...fields, userId: workspace.user.id };
    await workspace.ledger.confirm(
      event,
      codesOf(draft),
      workspace.nextTime(),
      edits,
      draft.view,
    );
  }
  return event;
}
