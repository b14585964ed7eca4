import { sql } from 'kysely';
import { addFlag, MAX_CLOCK_LEAD_MS } from '../../core/index.js';
import { logChanges } from './changes.js';
import { encodeCodes, encodeUndo, summaryOf } from './eventRecords.js';
import { malformed } from './readEvent.js';
import { rejectionOf } from './rejection.js';
import { stockTable } from './stockTable.js';
import { Timeline } from './timeline.js';

/** The tenant's sites, GLN to type, having checked that the event's is the device's. */
async function sitesFor({ db, tenantId }, { deviceId, siteGln }) {
  const sites = await db
    .selectFrom('locations')
    .leftJoin('deviceSites', join =>
      join
        .onRef('deviceSites.tenantId', '=', 'locations.tenantId')
        .on('deviceSites.deviceId', '=', deviceId)
        .onRef('deviceSites.locationId', '=', 'locations.id'),
    )
    .select(['gln', 'type', 'deviceId'])
    .where('locations.tenantId', '=', tenantId)
    .execute();
  if (!sites.some(site => site.gln === siteGln && site.deviceId)) {
    throw malformed(`This device has never been enrolled at ${siteGln}.`);
  }
  return new Map(sites.map(site => [site.gln, site.type]));
}

/** An event from the future is ordered at its arrival, after the device's others. */
async function orderedTime({ db, tenantId }, { deviceId, claimedTime }, now) {
  const isDevice = eb => eb.and({ id: deviceId, tenantId });
  const { lastEventTime } = await db
    .selectFrom('devices')
    .select('lastEventTime')
    .where(isDevice)
    .executeTakeFirstOrThrow();
  const time =
    claimedTime > now + MAX_CLOCK_LEAD_MS
      ? Math.max(now, lastEventTime + 1)
      : claimedTime;
  if (time > lastEventTime) {
    await db
      .updateTable('devices')
      .set({ lastEventTime: time })
      .where(isDevice)
      .execute();
  }
  return time;
}

/** Queued events keep their user, whoever of the same tenant uploads them. */
async function authorOf({ db, tenantId }, { userId }, auth) {
  const user =
    userId &&
    userId !== auth.userId &&
    (await db
      .selectFrom('users')
      .select('id')
      .where(eb => eb.and({ id: userId, tenantId }))
      .executeTakeFirst());
  return user ? user.id : auth.userId;
}

function storedOutcome(event, { flags, effect, before }) {
  if (event.eventTime !== event.claimedTime) {
    addFlag(flags, 'future_time');
  }
  return {
    flags: JSON.stringify(flags),
    details: { effect: JSON.stringify(effect), undo: encodeUndo(before) },
  };
}

async function insertEvent({ db, tenantId }, event, outcome) {
  const { codes, parent, report, pickListId, resent, ...row } = event;
  const { flags, details } = storedOutcome(event, outcome);
  await db
    .insertInto('events')
    .values({
      ...row,
      tenantId,
      flags,
      allChildren: Number(row.allChildren),
      codeCount: codes.length,
    })
    .execute();
  await db
    .insertInto('eventDetails')
    .values({
      ...details,
      tenantId,
      version: row.version,
      report: report ? JSON.stringify(report) : null,
      codes: encodeCodes(event),
    })
    .execute();
}

async function reviseEvent({ db, tenantId }, event, outcome) {
  const { flags, details } = storedOutcome(event, outcome);
  const isEvent = eb => eb.and({ tenantId, version: event.version });
  await db.updateTable('events').set({ flags }).where(isEvent).execute();
  await db.updateTable('eventDetails').set(details).where(isEvent).execute();
}

async function closePickList({ db, tenantId }, { pickListId, recordTime }) {
  const { numUpdatedRows } = await db
    .updateTable('pickLists')
    .set({ closedAt: recordTime })
    .where(eb => eb.and({ id: pickListId, tenantId }))
    .where('closedAt', 'is', null)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/**
 * Puts an event in its place in the tenant's history, inside the caller's
 * transaction. Resolves to `{ event, changedSites, closedList }`, or to
 * `{ rejection }` with stock untouched.
 */
export async function acceptEvent(scope, upload, auth, clock) {
  const { db, tenantId } = scope;
  // Locks the tenant's row, so that versions are committed in their own order.
  const tenant = await db
    .updateTable('tenants')
    .set({ version: sql`version` })
    .where('id', '=', tenantId)
    .returning(['version', 'config'])
    .executeTakeFirstOrThrow();
  const repeated = await db
    .selectFrom('events')
    .selectAll()
    .where(eb => eb.and({ tenantId, id: upload.id }))
    .executeTakeFirst();
  if (repeated) {
    return { event: summaryOf(repeated), changedSites: [] };
  }

  const now = clock();
  const version = tenant.version + 1;
  const timeline = new Timeline(scope, await sitesFor(scope, upload));
  const event = {
    ...upload,
    version,
    recordTime: now,
    eventTime: await orderedTime(scope, upload, now),
    userId: await authorOf(scope, upload, auth),
  };

  const later = await timeline.rewindTo(event);
  const outcome = timeline.apply(event);
  // A synced event never fails. The step that it skips is taken when the lost
  // event that it depends on comes back, as a late one.
  if (outcome.effect.skipped.length > 0 && !event.resent) {
    const { companyPrefixes } = JSON.parse(tenant.config);
    return { rejection: rejectionOf(event, outcome, companyPrefixes) };
  }
  await insertEvent(scope, event, outcome);
  for (const other of later) {
    await reviseEvent(scope, other, timeline.apply(other));
  }

  const rows = timeline.changedRows(version);
  await stockTable(scope).write(rows);
  await db
    .updateTable('tenants')
    .set({ version })
    .where('id', '=', tenantId)
    .execute();
  return {
    event: { ...event, flags: outcome.flags },
    changedSites: await logChanges(scope, rows, version, now),
    closedList: event.pickListId && (await closePickList(scope, event)),
  };
}
