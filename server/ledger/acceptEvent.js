import {
  fitsDocNumberPattern,
  MAX_CLOCK_LEAD_MS,
  skippedKeysOf,
} from '../../core/index.js';
import { makeWayForReceipt } from '../deliveries/earlyReceipts.js';
import { EVENT_CHECKS } from './eventChecks.js';
import { getSummary, insertEvent } from './eventTable.js';
import { malformed } from './readEvent.js';
import { rejectionOf } from './rejection.js';
import { Replay } from './replay.js';
import { saveReplay } from './saveReplay.js';
import { raiseVersion } from './scope.js';
import { showToSite } from './siteViews.js';
import { readStock } from './stockTable.js';

async function requireEnrolment({ db, tenantId }, { deviceId, siteGln }) {
  await db
    .selectFrom('deviceSites')
    .innerJoin('locations', 'locations.id', 'deviceSites.locationId')
    .select('gln')
    .where('deviceSites.tenantId', '=', tenantId)
    .where(eb => eb.and({ deviceId, gln: siteGln }))
    .executeTakeFirstOrThrow(() =>
      malformed(`This device has never been enrolled at ${siteGln}.`),
    );
}

/** Moves an event back to a time, with its scans, but none of them before `earliest`. */
function movedTo(upload, eventTime, earliest) {
  const lead = upload.claimedTime - eventTime;
  const move = code =>
    code && { ...code, scannedAt: Math.max(code.scannedAt - lead, earliest) };
  return {
    ...upload,
    eventTime,
    parent: move(upload.parent),
    codes: upload.codes.map(move),
  };
}

/** An event from the future is moved to its arrival, after the device's others. */
async function dated({ db, tenantId, now }, upload) {
  const isDevice = eb => eb.and({ id: upload.deviceId, tenantId });
  const { lastEventTime } = await db
    .selectFrom('devices')
    .select('lastEventTime')
    .where(isDevice)
    .executeTakeFirstOrThrow();
  const earliest = lastEventTime + 1;
  const event =
    upload.claimedTime > now + MAX_CLOCK_LEAD_MS
      ? movedTo(upload, Math.max(now, earliest), earliest)
      : { ...upload, eventTime: upload.claimedTime };
  if (event.eventTime > lastEventTime) {
    await db
      .updateTable('devices')
      .set({ lastEventTime: event.eventTime })
      .where(isDevice)
      .execute();
  }
  return event;
}

/** Queued events keep their operator, whoever of the same tenant uploads them. */
async function authorOf({ db, tenantId }, { userId, uploadedBy }) {
  const user =
    userId &&
    userId !== uploadedBy &&
    (await db
      .selectFrom('users')
      .select('id')
      .where(eb => eb.and({ id: userId, tenantId, role: 'operator' }))
      .executeTakeFirst());
  return user ? user.id : uploadedBy;
}

/** Nothing moves, but the site now sees the destroyed codes, and any void of that. */
async function reject(scope, { subject }) {
  const rejection = rejectionOf(subject, scope.config.companyPrefixes);
  // The replay cannot tell: its own steps may have put a code into a destroyed container.
  const stored = await readStock(scope, rejection.extra.keys, [
    'key',
    'id',
    'state',
  ]);
  const destroyed = stored.filter(({ state }) => state === 'destroyed');
  rejection.extra.destroyed = destroyed.map(({ key }) => key);
  await showToSite(
    scope,
    subject.event.siteGln,
    destroyed.map(({ id }) => [id, scope.now]),
  );
  return { rejection };
}

/**
 * Puts a phone's event in its place in the tenant's history. Resolves to
 * `{ event }`, or to `{ rejection }` with stock untouched.
 */
export async function acceptEvent(scope, upload) {
  const repeated = await getSummary(scope, upload.id);
  if (repeated) {
    // The first attempt may have ended before all contents had moved.
    scope.unfinishedMove = repeated.version;
    return { event: repeated };
  }

  await requireEnrolment(scope, upload);
  const timed = await dated(scope, upload);
  await makeWayForReceipt(scope, timed);
  const event = {
    ...timed,
    version: scope.version + 1,
    recordTime: scope.now,
    userId: await authorOf(scope, upload),
    docNumberDrawn:
      upload.docNumberDrawn ??
      fitsDocNumberPattern(scope.config.docNumberPattern, upload.docNumber),
  };
  const replay = await Replay.of(scope, event);
  const { subject } = replay;
  // A synced event never fails. The step that it skips is taken when the lost
  // event that it depends on comes back, as a late one.
  if (!event.resent && skippedKeysOf(subject.steps, subject.outcomes).length) {
    return reject(scope, replay);
  }
  await raiseVersion(scope);
  await insertEvent(scope, event, subject.outcomes);
  subject.outcomesAreStored = true;
  await saveReplay(scope, replay, EVENT_CHECKS);
  return { event: subject.event };
}
