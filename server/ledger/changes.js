import {
  chunksOf,
  epcUri,
  partsOf,
  SHIPPED_RETENTION_MS,
} from '../../core/index.js';
import { ApiError } from '../errors.js';
import { stockTable, wordsOf } from './stockTable.js';

const PAGE_SIZE = 1000;
const PARTS_PER_INSERT = 200;

// Bounds a page's work where most of the logged keys have changed again since.
const MAX_KEYS_EXAMINED = 20000;

/** Logs which keys a version changed for each site. Resolves to those sites. */
export async function logChanges({ db, tenantId }, rows, version, writtenAt) {
  const bySeenBy = new Map();
  for (const row of rows) {
    if (row.version === version) {
      if (!bySeenBy.has(row.seenBy)) {
        bySeenBy.set(row.seenBy, []);
      }
      bySeenBy.get(row.seenBy).push(row.key);
    }
  }
  const bySite = new Map();
  bySeenBy.forEach((keys, seenBy) =>
    wordsOf(seenBy).forEach(gln =>
      bySite.set(gln, (bySite.get(gln) ?? []).concat(keys)),
    ),
  );
  const parts = Array.from(bySite).flatMap(([siteGln, keys]) =>
    chunksOf(keys, PAGE_SIZE).map((chunk, part) => ({
      tenantId,
      siteGln,
      version,
      part,
      writtenAt,
      size: chunk.length,
      keys: JSON.stringify(chunk),
    })),
  );
  for (const chunk of chunksOf(parts, PARTS_PER_INSERT)) {
    await db.insertInto('stockChanges').values(chunk).execute();
  }
  return Array.from(bySite.keys());
}

// A cursor names the last part sent, with the time at which it was written, so
// that one from before a restore is told from its namesake after it. "w" marks
// a first pull that is under way.
export const CURSOR = /^(\d{1,15})\.(\d{1,6})\.(\d{1,15})(w?)$/;

function placeOf(cursor = '0.0.0w') {
  const [, version, part, writtenAt, whole] = CURSOR.exec(cursor);
  return { version: +version, part: +part, writtenAt: +writtenAt, whole };
}

function stateAt(siteGln, row) {
  if (row.state === 'destroyed') {
    return row.state;
  }
  return row.siteGln === siteGln ? 'inStock' : 'shipped';
}

/** One page of a site's changes, read from one snapshot of the database. */
export async function pageOfChanges(
  scope,
  { locationId, siteGln, cursor, now },
) {
  const { db, tenantId } = scope;
  const tenant = await db
    .selectFrom('tenants')
    .select(['version', 'config'])
    .where('id', '=', tenantId)
    .executeTakeFirstOrThrow();
  const { companyPrefixes } = JSON.parse(tenant.config);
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

  const table = stockTable(scope);
  const entries = [];
  let place = start;
  let examined = 0;
  let more;
  do {
    const ahead = await compared('>', place)
      .select(['version', 'part', 'writtenAt', 'size'])
      .orderBy('version')
      .orderBy('part')
      .limit(PAGE_SIZE + 1)
      .execute();
    let room = PAGE_SIZE - entries.length;
    const fitting = ahead.filter(({ size }) => (room -= size) >= 0);
    more = fitting.length < ahead.length;
    if (fitting.length === 0) {
      break;
    }
    const parts = await compared('>', place)
      .select(['version', 'keys'])
      .orderBy('version')
      .orderBy('part')
      .limit(fitting.length)
      .execute();
    place = fitting.at(-1);
    const logged = new Map(
      parts.flatMap(({ keys, version }) =>
        JSON.parse(keys).map(key => [key, version]),
      ),
    );
    examined += logged.size;
    for (const row of await table.byKeys(Array.from(logged.keys()))) {
      const state = stateAt(siteGln, row);
      const updatedAt = row.updatedAt ?? 0;
      const isStale =
        state === 'shipped' && updatedAt < now - SHIPPED_RETENTION_MS;
      // A row that changed again is logged again, and is sent from there.
      if (row.version === logged.get(row.key) && !(whole && isStale)) {
        entries.push({
          locationId,
          code: epcUri(row.key, companyPrefixes),
          gtin: partsOf(row.key).gtin,
          parentCode: row.parentKey
            ? epcUri(row.parentKey, companyPrefixes)
            : undefined,
          state,
          level: row.level ?? undefined,
          lot: row.lot ?? undefined,
          expiry: row.expiry ?? undefined,
          updatedAt: new Date(updatedAt).toISOString(),
        });
      }
    }
  } while (more && examined < MAX_KEYS_EXAMINED);

  return {
    entries,
    cursor: `${place.version}.${place.part}.${place.writtenAt}${more ? whole : ''}`,
    more,
    version: tenant.version,
  };
}
