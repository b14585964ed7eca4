import {
  epcUri,
  MAX_CLOCK_LEAD_MS,
  partsOf,
  SHIPPED_RETENTION_MS,
} from '../../core/index.js';
import { ApiError } from '../errors.js';
import { firstUnfinishedMove } from './moveContents.js';
import { KEYS_PER_PART as PAGE_SIZE } from './siteViews.js';
import { ENTRY_FIELDS, readStock } from './stockTable.js';

// Bounds a page's work where most of the logged keys have changed again since.
const MAX_KEYS_EXAMINED = 20000;
const PARTS_AT_ONCE = 50;

// A cursor names the last part sent, with the time at which it was written, so
// that one from before a restore is told from its namesake after it. "w" marks
// a first pull that is under way.
export const CURSOR = /^(\d{1,15})\.(\d{1,6})\.(\d{1,15})(w?)$/;

function placeOf(cursor = '0.0.0w') {
  const [, version, part, writtenAt, whole] = CURSOR.exec(cursor);
  return { version: +version, part: +part, writtenAt: +writtenAt, whole };
}

/** A row of `stock` as one site sees it. */
function entryFor({ locationId, siteGln }, row, prefixes) {
  const isHere = row.siteGln === siteGln;
  const inbound = isHere && row.state === 'shipped';
  return {
    locationId,
    code: epcUri(row.key, prefixes),
    gtin: partsOf(row.key).gtin,
    parentCode: row.parentKey ? epcUri(row.parentKey, prefixes) : undefined,
    state: isHere || row.state === 'destroyed' ? row.state : 'shipped',
    inbound: inbound || undefined,
    deliveryId: inbound ? row.shipmentId : undefined,
    level: row.level ?? undefined,
    contentsKnown: row.contentsKnown === 1 || undefined,
    lot: row.lot ?? undefined,
    expiry: row.expiry ?? undefined,
    contentGtin: row.contentGtin ?? undefined,
    contentCount: row.contentCount ?? undefined,
    removed: row.state === null || undefined,
    updatedAt: new Date(row.updatedAt).toISOString(),
  };
}

/** A device's events whose flags or void changed in a span of versions. */
async function revisedEvents({ db, tenantId }, deviceId, after, upTo) {
  const rows = await db
    .selectFrom('events')
    .select(['id', 'flags', 'voided'])
    .where(eb => eb.and({ tenantId, deviceId }))
    .where('revisedVersion', '>', after)
    .where('revisedVersion', '<=', upTo)
    .execute();
  return rows.map(({ id, flags, voided }) => ({
    id,
    flags: JSON.parse(flags),
    voided: JSON.parse(voided) ?? undefined,
  }));
}

/** The versions that last changed the codes which a first pull sends however old they are. */
async function lastingVersions({ db, tenantId, sites }, siteGln) {
  const versions = new Set();
  for (const gln of sites.keys()) {
    const rows = await db
      .selectFrom('stock')
      .select('version')
      .distinct()
      .where(eb => eb.and({ siteGln: gln, tenantId }))
      .$if(gln !== siteGln, query => query.where('state', '=', 'destroyed'))
      .execute();
    rows.forEach(row => versions.add(row.version));
  }
  return versions;
}

/** One page of a site's changes, read from one snapshot of the database. */
export async function pageOfChanges(scope, device, cursor) {
  const { db, tenantId, config, now } = scope;
  const { siteGln, deviceId } = device;
  const siteParts = db
    .selectFrom('stockChanges')
    .where('tenantId', '=', tenantId)
    .where('siteGln', '=', siteGln);
  const compared = (operator, { version, part }) =>
    siteParts.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('version', 'part'), operator, tuple(version, part)),
    );

  const { whole, ...start } = placeOf(cursor);
  if (start.version > 0) {
    const last = await compared('=', start)
      .select('writtenAt')
      .executeTakeFirst();
    if (last?.writtenAt !== start.writtenAt) {
      throw new ApiError(
        409,
        'cursor_unknown',
        'This server did not issue that cursor. Pull again without one.',
      );
    }
  }

  const entries = [];
  let place = start;
  let examined = 0;
  let more;
  let lasting;
  const longAgo = now - SHIPPED_RETENTION_MS - MAX_CLOCK_LEAD_MS;
  const isNeeded = ({ version, writtenAt }) =>
    !lasting || writtenAt >= longAgo || lasting.has(version);
  do {
    // This reads all the site's stock, so it waits until the old log proves to be mostly gone.
    if (
      whole &&
      place.writtenAt < longAgo &&
      examined > MAX_KEYS_EXAMINED / 2
    ) {
      lasting ??= await lastingVersions(scope, siteGln);
    }
    const ahead = await compared('>', place)
      .select(['version', 'part', 'writtenAt', 'size'])
      .orderBy('version')
      .orderBy('part')
      .limit(PARTS_AT_ONCE + 1)
      .execute();
    let room = PAGE_SIZE - entries.length;
    const fitting = ahead
      .slice(0, PARTS_AT_ONCE)
      .filter(part => (room -= isNeeded(part) ? part.size : 0) >= 0);
    more = fitting.length < ahead.length;
    if (fitting.length === 0) {
      break;
    }
    const parts = await compared('>', place)
      .select(['version', 'writtenAt', 'keys'])
      .orderBy('version')
      .orderBy('part')
      .limit(fitting.length)
      .execute();
    place = fitting.at(-1);
    const logged = new Map(
      parts
        .filter(isNeeded)
        .flatMap(({ keys, version }) =>
          JSON.parse(keys).map(key => [key, version]),
        ),
    );
    examined += logged.size;
    const keys = Array.from(logged.keys());
    for (const row of await readStock(scope, keys, [
      ...ENTRY_FIELDS,
      'version',
    ])) {
      // A row that changed again is logged again, and is sent from there.
      const isCurrent = row.version === logged.get(row.key);
      const isLongGone =
        row.siteGln !== siteGln &&
        row.state !== 'destroyed' &&
        row.updatedAt < now - SHIPPED_RETENTION_MS;
      if (isCurrent && !(whole && isLongGone)) {
        entries.push(entryFor(device, row, config.companyPrefixes));
      }
    }
  } while (more && examined < MAX_KEYS_EXAMINED);

  const unfinishedMove = await firstUnfinishedMove(scope);
  const upTo = more ? place.version : scope.version;
  return {
    entries,
    events: await revisedEvents(scope, deviceId, start.version, upTo),
    cursor: `${place.version}.${place.part}.${place.writtenAt}${more ? whole : ''}`,
    more,
    // An event is included only when its contents have all moved.
    version: unfinishedMove ? unfinishedMove - 1 : scope.version,
    unfinishedMove,
  };
}
