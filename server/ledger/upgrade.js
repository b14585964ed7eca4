import { sql } from 'kysely';
import { UNPACKING_LEAD_MS } from '../../core/epcis/index.js';
import { getEvent } from './eventTable.js';
import { moveSomeContents } from './moveContents.js';
import { publishRecords } from './records.js';
import { Replay } from './replay.js';
import { saveReplay } from './saveReplay.js';
import { raiseVersion, writingScope } from './scope.js';
import { logChanges, logParts } from './siteViews.js';

// The second half of migration 002-ledger. It runs the ledger's own code, and so
// it comes after all other migrations.

/** The records that 0.2.0 derived on each read from an event's stored effect. */
function earlierRecords(event, { nested, skipped, unpacked, contents }) {
  const { op, eventTime: time, parentKey, allChildren } = event;
  const records = unpacked.map(link => ({
    ...link,
    kind: link.parentKey === parentKey ? 'emptying' : 'unpacking',
    time: time - UNPACKING_LEAD_MS,
  }));
  const isSkipped = new Set(skipped);
  const listsNested = op === 'destruction' || op === 'inventory';
  const isUnlisted = new Set(listsNested ? [] : nested);
  const scans = event.codes.filter(code => !isSkipped.has(code.key));
  const keys = (allChildren ? [] : scans)
    .map(code => code.key)
    .filter(key => !isUnlisted.has(key))
    .concat(contents);
  const hadEffect =
    !isSkipped.has(parentKey) && (allChildren || keys.length > 0);
  return hadEffect
    ? [...records, { kind: 'own', time, parentKey, keys, scans }]
    : records;
}

async function* eventsBy(scope, ...columns) {
  const ids = await columns
    .reduce(
      (query, column) => query.orderBy(column),
      scope.db.selectFrom('events').select('id'),
    )
    .where('tenantId', '=', scope.tenantId)
    .execute();
  for (const { id } of ids) {
    yield getEvent(scope, id);
  }
}

/** Partners have read these, so any that the steps make untrue must be declared so. */
async function storeEarlierRecords(scope) {
  const { db, tenantId } = scope;
  for await (const event of eventsBy(scope, 'version')) {
    const { effect } = await db
      .selectFrom('earlierEffects')
      .select('effect')
      .where(eb => eb.and({ tenantId, version: event.version }))
      .executeTakeFirstOrThrow();
    const records = earlierRecords(event, JSON.parse(effect));
    await publishRecords({ ...scope, now: event.recordTime }, event, records);
  }
}

/** Phones pull only the entries that look different now, not all that were rebuilt. */
async function logOnlyDifferences(scope) {
  const { db, tenantId, version, sites } = scope;
  const isRebuilt = eb => eb.and({ tenantId, version });
  await db.deleteFrom('stockChanges').where(isRebuilt).execute();
  const same = column =>
    sql.raw(`coalesce(stock.${column}, '') = coalesce(e.${column}, '')`);
  await sql`
    update stock set version = e.version from earlier_stock e
    where stock.tenant_id = ${tenantId} and e.tenant_id = stock.tenant_id
      and e.key = stock.key
      and ${sql.join(['state', 'parent_key', 'lot', 'expiry'].map(same), sql` and `)}
      and case stock.state
        when 'inStock' then ${same('site_gln')} and contents_known = 0
        when 'shipped' then stock.site_gln not in (${sql.join([...sites.keys()])})
        else true end
  `.execute(db);
  const different = await db
    .selectFrom('stock')
    .select('id')
    .where(isRebuilt)
    .execute();
  await logChanges(
    scope,
    different.map(row => row.id),
  );
  // For the flags that have changed.
  for (const gln of sites.keys()) {
    await logParts(scope, gln, [[]]);
  }
}

async function rebuild(scope) {
  await storeEarlierRecords(scope);
  await raiseVersion(scope);
  for await (const event of eventsBy(scope, 'eventTime', 'id')) {
    await saveReplay(scope, await Replay.of(scope, event), []);
    while (scope.unfinishedMove) {
      if (!(await moveSomeContents(scope, scope.unfinishedMove))) {
        scope.unfinishedMove = undefined;
      }
    }
  }
  await logOnlyDifferences(scope);
}

/** Derives history, stock and records from the events of 0.2.0, once and all or nothing. */
export async function upgradeLedger(database, dialect) {
  const isMark = eb => eb('name', '=', 'ledger_upgrade');
  const mark = database.selectFrom('installation').select('name').where(isMark);
  if (!(await mark.executeTakeFirst())) {
    return;
  }
  await database.transaction().execute(async db => {
    // Another process that starts now waits here, and then finds it done.
    const { numDeletedRows } = await db
      .deleteFrom('installation')
      .where(isMark)
      .executeTakeFirst();
    if (!numDeletedRows) {
      return;
    }
    const tenants = await db
      .selectFrom('tenants')
      .select('id')
      .where('version', '>', 0)
      .execute();
    for (const { id } of tenants) {
      await rebuild(await writingScope({ db, dialect, now: Date.now }, id));
    }
    await db.schema.dropTable('earlierStock').execute();
    await db.schema.dropTable('earlierEffects').execute();
  });
}
