import { EVENT_CHECKS } from '../ledger/eventChecks.js';
import { getEvent, insertEvent, updateEvent } from '../ledger/eventTable.js';
import { Replay } from '../ledger/replay.js';
import { saveReplay } from '../ledger/saveReplay.js';
import { raiseVersion } from '../ledger/scope.js';

/** Puts an event that no phone made into the ledger. It is never rejected. */
export async function addOfficeEvent(scope, fields) {
  const event = {
    tzOffset: '+00:00',
    ...fields,
    version: scope.version + 1,
    deviceId: '',
    userId: fields.userId ?? '',
    parentKey: null,
    allChildren: false,
    createdAt: scope.now,
    claimedTime: fields.eventTime,
    recordTime: scope.now,
  };
  const replay = await Replay.of(scope, event);
  await raiseVersion(scope);
  await insertEvent(scope, event, replay.subject.outcomes);
  replay.subject.outcomesAreStored = true;
  await saveReplay(scope, replay, EVENT_CHECKS);
  return replay;
}

async function replayWith(scope, event) {
  const replay = await Replay.of(scope, event);
  await raiseVersion(scope);
  await saveReplay(scope, replay, EVENT_CHECKS);
}

/** Takes such events out of history, last first, and puts them in again at a new time. */
export async function moveOfficeEvents(scope, ids, time) {
  for (const id of ids.toReversed()) {
    const event = await getEvent(scope, id, ['outcomes', 'interruptions']);
    await replayWith(scope, { ...event, voided: { isBeingMoved: true } });
    await updateEvent(scope, 'events', event, {
      eventTime: time,
      claimedTime: time,
    });
  }
  for (const id of ids) {
    await replayWith(scope, await getEvent(scope, id));
  }
}
