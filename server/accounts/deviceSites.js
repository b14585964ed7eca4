import { addFlag } from '../../core/index.js';

/** Notes that a device is at this site from now on, and has left any other. */
export async function moveDevice(trx, { tenantId, deviceId, locationId }, now) {
  await trx
    .updateTable('deviceSites')
    .set({ leftAt: now })
    .where(eb => eb.and({ tenantId, deviceId, leftAt: null }))
    .execute();
  await trx
    .insertInto('deviceSites')
    .values({ tenantId, deviceId, locationId })
    .onConflict(conflict =>
      conflict
        .columns(['tenantId', 'deviceId', 'locationId'])
        .doUpdateSet({ leftAt: null }),
    )
    .execute();
}

// One query serves all the events that a transaction checks.
const departures = new WeakMap();

const readDepartures = ({ db, tenantId }) =>
  db
    .selectFrom('deviceSites')
    .innerJoin('locations', 'locations.id', 'deviceSites.locationId')
    .select(['deviceId', 'gln', 'leftAt'])
    .where('deviceSites.tenantId', '=', tenantId)
    .where('leftAt', 'is not', null)
    .execute();

/** Flags an event that its device made for a site after it was moved away from there. */
export async function flagLeftSite(scope, { event }, { flags }) {
  if (!departures.has(scope)) {
    departures.set(scope, await readDepartures(scope));
  }
  const hadLeft = ({ deviceId, gln, leftAt }) =>
    deviceId === event.deviceId &&
    gln === event.siteGln &&
    leftAt < event.eventTime;
  if (departures.get(scope).some(hadLeft)) {
    addFlag(flags, 'left_site');
  }
}
