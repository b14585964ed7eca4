import { sql } from 'kysely';
import { flagsOf, OPERATIONS } from '../../core/index.js';
import { ApiError, notFound } from '../errors.js';
import { EVENT_CHECKS } from './eventChecks.js';
import { getEvent, updateEvent } from './eventTable.js';
import { PRESENT } from './history.js';
import { withCodesInside } from './historyTable.js';
import { jsonRows } from './json.js';
import { changedCodesOf } from './presentStock.js';
import { Replay } from './replay.js';
import { saveReplay } from './saveReplay.js';
import { raiseVersion } from './scope.js';

const SHOWN = ['state', 'siteGln', 'parentKey', 'lot', 'expiry'];

async function replayWithout(scope, id, voided) {
  const event = await getEvent(scope, id, ['outcomes', 'interruptions']);
  if (!event) {
    throw notFound('event');
  }
  if (event.voided) {
    throw new ApiError(
      409,
      'already_voided',
      `${event.voided.by} has already voided this event.`,
    );
  }
  return Replay.of(scope, { ...event, voided });
}

/** Makes all as it would be without an event. `voided` is `{ by, reason, at }`. */
export async function voidEvent(scope, id, voided) {
  const replay = await replayWithout(scope, id, voided);
  replay.subject.wasVoidedNow = true;
  await raiseVersion(scope);
  await updateEvent(scope, 'events', replay.subject.event, {
    voided: JSON.stringify(voided),
  });
  await saveReplay(scope, replay, EVENT_CHECKS);
}

/** How many codes are now inside some containers, apart from those in `exceptIds`. */
async function countContents(scope, ids, exceptIds) {
  const roots = ids.map(id => [id, PRESENT.time - 1]);
  const { rows } = await sql`
    ${withCodesInside(scope, roots)}
    select count(*) as count from inside
    where not (id ${jsonRows(scope.dialect).amongIds(exceptIds)})
  `.execute(scope.db);
  return rows[0].count;
}

const shownOf = entry =>
  entry && Object.fromEntries(SHOWN.map(field => [field, entry[field]]));

/**
 * What voiding an event would change: `codes` with their entries `from` and
 * `to`, the number of `contents` that go with them, and other `events`.
 * The other parts of a large delivery, and their codes, are left to their own previews.
 */
export async function previewVoid(scope, id) {
  const { history, events, subject } = await replayWithout(scope, id, {});
  const codes = (await changedCodesOf(history))
    .map(({ key, id: codeId }) => ({
      key,
      codeId,
      from: shownOf(history.entryAt(key, PRESENT, 'storedRows')),
      to: shownOf(history.entryAt(key, PRESENT)),
    }))
    .filter(({ from, to }) => JSON.stringify(from) !== JSON.stringify(to));
  const moved = codes.filter(
    ({ from, to }) =>
      from?.state !== to?.state || from?.siteGln !== to?.siteGln,
  );
  const isPart = ({ event }) =>
    OPERATIONS[event.op].announces &&
    event.op === subject.event.op &&
    event.deliveryId === subject.event.deliveryId;
  const others = Array.from(events.values()).filter(
    decided => decided.isRevised && decided !== subject,
  );
  const ofOtherParts = new Set(
    others.filter(isPart).flatMap(({ steps }) => steps.map(step => step.key)),
  );
  return {
    codes: codes
      .filter(({ key }) => !ofOtherParts.has(key))
      .map(({ codeId, ...code }) => code),
    contents: await countContents(
      scope,
      moved.map(code => code.codeId),
      codes.map(code => code.codeId),
    ),
    events: others
      .filter(other => !isPart(other))
      .map(({ event, steps, outcomes }) => ({
        id: event.id,
        op: event.op,
        docNumber: event.docNumber,
        flags: flagsOf(steps, outcomes),
      })),
  };
}
