import { isDeepStrictEqual } from 'node:util';
import { deliveryRecordsOf } from '../../core/deliveries/records.js';
import { interruptionsOf, recordsOf } from '../../core/epcis/index.js';
import { OPERATIONS } from '../../core/index.js';
import { noteShipments } from '../shipments/revisions.js';
import { updateEvent } from './eventTable.js';
import { reviewFlags } from './flags.js';
import { writeHistory } from './historyTable.js';
import { changedCodesOf, spreadChanges, writeStock } from './presentStock.js';
import { publishRecords } from './records.js';
import { overlappingEvents, writeSteps } from './stepsTable.js';

/** True if the way in which `other` came between an event's steps has changed. */
function noteInterruptions(decided, other) {
  const { interruptions } = decided;
  const { id } = other.event;
  const before = interruptions[id] ?? [];
  const found = interruptionsOf(decided, other);
  interruptions[id] = found.length > 0 ? found : undefined;
  return !isDeepStrictEqual(found, before);
}

/** The events whose records may have to be split or joined. */
async function findInterrupted(scope, replay, revised) {
  const interrupted = new Set();
  for (const decided of revised) {
    for (const id of await overlappingEvents(scope, decided)) {
      const other = await replay.eventById(id);
      if (noteInterruptions(decided, other)) {
        interrupted.add(decided);
      }
      if (noteInterruptions(other, decided)) {
        interrupted.add(other);
      }
    }
  }
  return interrupted;
}

async function reviseRecords(scope, replay) {
  const revised = Array.from(replay.events.values()).filter(
    decided => decided.isRevised,
  );
  const interrupted = await findInterrupted(scope, replay, revised);
  for (const decided of new Set([...revised, ...interrupted])) {
    const { event, outcomes, interruptions } = decided;
    if (!decided.outcomesAreStored || interrupted.has(decided)) {
      await updateEvent(scope, 'eventDetails', event, {
        outcomes: JSON.stringify(outcomes),
        interruptions: JSON.stringify(interruptions),
      });
    }
    const all = Object.values(interruptions).flatMap(some => some ?? []);
    const records = OPERATIONS[event.op].announces
      ? deliveryRecordsOf(decided)
      : recordsOf(decided, all);
    await publishRecords(scope, event, records);
  }
}

/** Stores all that a replay has changed. `checks` add their flags to the steps'. */
export async function saveReplay(scope, replay, checks) {
  const { history } = replay;
  const changed = await changedCodesOf(history);
  await writeStock(scope, history, changed);
  await writeHistory(scope, history);
  await writeSteps(scope, replay);
  await spreadChanges(scope, replay, changed);
  await reviseRecords(scope, replay);
  await noteShipments(scope, replay);
  await reviewFlags(
    scope,
    replay.decidedIds(),
    id => replay.eventById(id),
    checks,
  );
}
