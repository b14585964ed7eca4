import { sql } from 'kysely';
import { jsonRows, Rows, selectArrays } from './json.js';
import { addToSite, logChanges } from './siteViews.js';
import { countInTotals } from './stockTable.js';

// History moves a container with one row. Present stock has a row for each unit,
// and those follow a chunk at a time. Steps are decided from history alone, so
// other events can be accepted before the last chunk.

const UNITS_AT_ONCE = 4000;

/** Notes that the contents of some containers must follow them. */
export async function queueContents(scope, ids, version) {
  const rows = new Rows(
    'stock_moves',
    ['tenant_id', 'version', 'after_id'],
    ['code_id'],
  );
  ids.forEach(id => rows.add([scope.tenantId, version, 0], [id]));
  await rows.insert(scope, {
    key: ['tenant_id', 'version', 'code_id'],
    updated: ['after_id'],
  });
}

const movedTime = child =>
  sql.raw(
    `case when ${child}.moved_at > p.updated_at then ${child}.moved_at else p.updated_at end`,
  );

/** The next children in the queue's order. */
async function nextChildren(scope, version, limit) {
  const { lookUp } = jsonRows(scope.dialect);
  const isChild = sql`c.tenant_id = p.tenant_id and c.parent_key = p.key and c.id > m.after_id`;
  const found = await selectArrays(
    scope,
    sql`parent_id, id, levels_inside, site_gln, is_there`,
    sql`from (
      select m.code_id as parent_id, c.id, c.levels_inside, p.site_gln,
        case when c.state = p.state and c.site_gln = p.site_gln
          and coalesce(c.shipment_id, '') = coalesce(p.shipment_id, '')
          and c.updated_at = ${movedTime('c')} then 1 else 0 end as is_there
      from stock_moves m
      cross join ${lookUp('stock', 'p', sql`p.id = m.code_id`)}
      cross join ${lookUp('stock', 'c', isChild, sql`order by c.id limit ${limit}`)}
      where m.tenant_id = ${scope.tenantId} and m.version = ${version}
      order by m.code_id, c.id limit ${limit}
    ) as children`,
  );
  return found.map(([parentId, id, levelsInside, siteGln, isThere]) => ({
    parentId,
    id,
    levelsInside,
    siteGln,
    isThere,
  }));
}

/** Takes what has been done out of the queue: all up to `last`, or else all. */
async function advanceQueue({ db, tenantId }, version, last) {
  const isQueued = eb => eb.and({ tenantId, version });
  await db
    .deleteFrom('stockMoves')
    .where(isQueued)
    .$if(Boolean(last), query => query.where('codeId', '<', last.parentId))
    .execute();
  if (last) {
    await db
      .updateTable('stockMoves')
      .set({ afterId: last.id })
      .where(isQueued)
      .where('codeId', '=', last.parentId)
      .execute();
  }
}

async function followParents(scope, children) {
  const ids = children.map(child => child.id);
  await countInTotals(scope, ids, -1);
  await sql`
    update stock set version = ${scope.version},
      (state, site_gln, shipment_id, updated_at) = (
        select p.state, p.site_gln, p.shipment_id, ${movedTime('stock')}
        from stock p where p.tenant_id = stock.tenant_id and p.key = stock.parent_key)
    where id ${jsonRows(scope.dialect).amongIds(ids)}
  `.execute(scope.db);
  await countInTotals(scope, ids, 1);
  for (const gln of new Set(children.map(child => child.siteGln))) {
    const there = children.filter(child => child.siteGln === gln);
    await addToSite(
      scope,
      gln,
      there.map(child => child.id),
    );
  }
  await logChanges(scope, ids);
}

/** Moves one chunk of the contents queued under a version. True if more is left. */
export async function moveSomeContents(scope, version) {
  for (let room = UNITS_AT_ONCE; room > 0;) {
    const children = await nextChildren(scope, version, room);
    room -= children.length;
    await advanceQueue(scope, version, room === 0 && children.at(-1));
    const moving = children.filter(child => !child.isThere);
    if (moving.length > 0) {
      await followParents(scope, moving);
    }
    // Also those that were in place: another move may have left their contents behind.
    const containers = children.filter(child => child.levelsInside > 0);
    if (containers.length === 0 && room > 0) {
      return false;
    }
    await queueContents(
      scope,
      containers.map(child => child.id),
      version,
    );
  }
  return true;
}

/** The first version whose contents have not all followed yet, or null. */
export async function firstUnfinishedMove({ db, tenantId }) {
  const { version } = await db
    .selectFrom('stockMoves')
    .select(eb => eb.fn.min('version').as('version'))
    .where('tenantId', '=', tenantId)
    .executeTakeFirstOrThrow();
  return version;
}
