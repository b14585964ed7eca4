import { sql } from 'kysely';
import { copyOf, partsOf } from '../../core/index.js';
import { entryBefore, PRESENT, samePlace } from './history.js';
import { Rows, selectArrays } from './json.js';
import { moveSomeContents, queueContents } from './moveContents.js';
import { logChanges } from './siteViews.js';
import { countInTotals, LABEL_COLUMNS, labelValuesOf } from './stockTable.js';
import { widenViews } from './widenViews.js';

const SHARED = [
  'parent_key',
  'state',
  'site_gln',
  'shipment_id',
  ...LABEL_COLUMNS,
  'levels_inside',
  'earliest_inside',
  'version',
];
const TIMES = ['moved_at', 'updated_at'];

const idsOf = codes => codes.map(code => code.id);

/** The codes whose history ends differently, with their containers read. */
export async function changedCodesOf(history) {
  const codes = Array.from(history.codes.values()).filter(
    code => code.heldMore || code.differsAt(PRESENT),
  );
  await history.read(
    codes.map(code => code.key),
    PRESENT,
  );
  return codes;
}

function rowsOf({ tenantId, version }, history, codes, own) {
  const rows = new Rows('stock', [...SHARED, 'tenant_id', 'gtin'], own);
  for (const code of codes) {
    const { key } = code;
    const entry = history.entryAt(key, PRESENT) ?? copyOf({ key });
    const movedAt = entryBefore(code.rows, PRESENT)?.updatedAt ?? 0;
    rows.add(
      [
        entry.parentKey,
        entry.state,
        entry.siteGln,
        entry.state === 'shipped' ? entry.placedBy : null,
        ...labelValuesOf(entry),
        code.levelsInside,
        code.earliestInside,
        version,
        tenantId,
        partsOf(key).gtin ?? null,
      ],
      code.id
        ? [movedAt, entry.updatedAt, key, code.id]
        : [movedAt, entry.updatedAt, key],
    );
  }
  return rows;
}

/** Writes the rows of changed codes, and of new ones, which get their ids. */
export async function writeStock(scope, history, changed) {
  const stored = changed.filter(code => code.id);
  await countInTotals(scope, idsOf(stored), -1);
  await rowsOf(scope, history, stored, [...TIMES, 'key', 'id']).insert(scope, {
    key: ['id'],
    updated: [...SHARED, ...TIMES],
  });

  const fresh = Array.from(history.codes.values()).filter(code => !code.id);
  if (fresh.length > 0) {
    const { lastId } = await scope.db
      .selectFrom('stock')
      .select(({ fn }) => fn.max('id').as('lastId'))
      .executeTakeFirstOrThrow();
    await rowsOf(scope, history, fresh, [...TIMES, 'key']).insert(scope);
    // Adding '' keeps the database from reading all the tenant's keys instead.
    const added = sql`from stock where id > ${lastId ?? 0} and tenant_id || '' = ${scope.tenantId}`;
    for (const [key, id] of await selectArrays(scope, sql`key, id`, added)) {
      history.codes.get(key).id = id;
    }
  }
  await countInTotals(scope, idsOf(changed), 1);
}

/**
 * Tells the sites what a replay changed, and has contents follow their
 * containers. If those are too many for now, `scope.unfinishedMove` says so.
 */
export async function spreadChanges(scope, replay, changed) {
  await widenViews(scope, replay, changed);
  await logChanges(scope, idsOf(changed));
  const moved = changed.filter(
    ({ wasContainer, rows, storedRows }) =>
      wasContainer &&
      !samePlace(entryBefore(rows, PRESENT), entryBefore(storedRows, PRESENT)),
  );
  if (moved.length > 0) {
    const version = scope.unfinishedMove ?? scope.version;
    await queueContents(scope, idsOf(moved), version);
    const more = await moveSomeContents(scope, version);
    scope.unfinishedMove = more ? version : undefined;
  }
}
