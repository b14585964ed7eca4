import { sql } from 'kysely';
import { byStepOrder } from '../../core/index.js';
import { jsonRows, Rows, selectArrays } from './json.js';
import { LABEL_COLUMNS, labelValuesOf, stockByKeys } from './stockTable.js';

const FOREVER = Number.MAX_SAFE_INTEGER;

const ROW = sql.raw(
  `h.time, h.event_id, h.position, (select key from stock where id = h.parent_id),
  h.state, h.site_gln, h.placed_by, h.shipped_at, h.updated_at, h.handled_by,
  h.handled_at, h.elsewhere_at, ${LABEL_COLUMNS.map(column => `h.${column}`)},
  h.parent_id`,
);

const toRow = (key, values) => ({
  time: values[0],
  eventId: values[1],
  position: values[2],
  parentId: values[18],
  entry: {
    key,
    parentKey: values[3],
    state: values[4],
    siteGln: values[5],
    placedBy: values[6],
    shippedAt: values[7],
    updatedAt: values[8],
    handledBy: values[9],
    handledAt: values[10],
    elsewhereAt: values[11],
    level: values[12],
    contentsKnown: values[13] === 1,
    lot: values[14],
    expiry: values[15],
    contentGtin: values[16],
    contentCount: values[17],
  },
});

const toEvent = ([role, id, firstTime, lastTime]) => ({
  role,
  id,
  firstTime,
  lastTime,
});

/**
 * The codes that `from` gives as `s`, each with its history from the row in
 * force before `since`, and the events that have steps on it from then on.
 */
async function readCodes(scope, since, from) {
  const { nested } = jsonRows(scope.dialect);
  const history = nested(
    ROW,
    sql`from history h where h.code_id = s.id and h.time >= coalesce(
      (select max(time) from history where code_id = s.id and time < ${since}), 0)`,
  );
  const events = nested(
    sql`e.role, e.event_id, e.first_time, e.last_time`,
    sql`from steps e where e.code_id = s.id
      and e.role in ('container', 'scanned') and e.last_time >= ${since}`,
  );
  const found = await selectArrays(
    scope,
    sql`s.key, s.id, s.levels_inside, s.earliest_inside, ${history}, ${events}`,
    from,
  );
  return found.map(([key, id, levelsInside, earliestInside, rows, later]) => ({
    key,
    id,
    levelsInside,
    earliestInside,
    rows: rows.map(values => toRow(key, values)).sort(byStepOrder),
    events: later.map(toEvent).sort((a, b) => a.firstTime - b.firstTime),
  }));
}

export const readByKeys = (scope, since, keys) =>
  readCodes(scope, since, stockByKeys(scope, keys));

/** The same for the codes that were in some containers at a time. */
export function readByParents(scope, since, parentIds, time) {
  const { amongIds, lookUp } = jsonRows(scope.dialect);
  return readCodes(
    scope,
    since,
    sql`from (select distinct code_id from history
        where parent_id ${amongIds(parentIds)} and until >= ${time} and time <= ${time}) as held
      cross join ${lookUp('stock', 's', sql`s.id = held.code_id`)}`,
  );
}

const SHARED = [
  'event_id',
  'parent_id',
  'state',
  'site_gln',
  'placed_by',
  'shipped_at',
  'handled_by',
  ...LABEL_COLUMNS,
];
const OWN = [
  'code_id',
  'time',
  'position',
  'until',
  'updated_at',
  'handled_at',
  'elsewhere_at',
];
const KEY = ['code_id', 'time', 'event_id', 'position'];

/** Stores the rows that a replay has added, changed or removed. */
export async function writeHistory(scope, history) {
  const written = new Rows('history', SHARED, OWN);
  const rewritten = [];
  for (const code of history.codes.values()) {
    const { id, rows, storedRows, lostRows } = code;
    if (rows === storedRows) {
      continue;
    }
    if (lostRows) {
      rewritten.push(id);
    }
    let stored = 0;
    rows.forEach((row, at) => {
      const { time, eventId, position, entry } = row;
      while (storedRows[stored] && byStepOrder(storedRows[stored], row) < 0) {
        stored += 1;
      }
      const until = rows[at + 1]?.time;
      const isStored =
        !lostRows &&
        storedRows[stored] === row &&
        (!entry.parentKey || storedRows[stored + 1]?.time === until);
      if (!isStored) {
        written.add(
          [
            eventId,
            entry.parentKey &&
              (row.parentId ?? history.codes.get(entry.parentKey).id),
            entry.state,
            entry.siteGln,
            entry.placedBy,
            entry.shippedAt,
            entry.handledBy,
            ...labelValuesOf(entry),
          ],
          [
            id,
            time,
            position,
            entry.parentKey && (until ?? FOREVER),
            entry.updatedAt,
            entry.handledAt,
            entry.elsewhereAt,
          ],
        );
      }
    });
  }
  if (rewritten.length > 0) {
    await sql`delete from history where time >= ${history.since}
      and code_id ${jsonRows(scope.dialect).amongIds(rewritten)}
    `.execute(scope.db);
  }
  await written.insert(scope, {
    key: KEY,
    updated: [...SHARED, ...OWN].filter(column => !KEY.includes(column)),
  });
}

/**
 * Starts a query with `inside (id, time)`: each `[id, time]` of `roots`, and
 * every code that was inside that one once the steps of that time were taken.
 */
export function withCodesInside({ dialect }, roots) {
  const { elements, lookUp } = jsonRows(dialect);
  const isHeld = sql`h.parent_id = inside.id
    and h.until > inside.time and h.time <= inside.time`;
  return sql`with recursive inside (id, time) as (
    select cast(value ->> 0 as bigint), cast(value ->> 1 as bigint)
    from ${elements(JSON.stringify(roots))}
    union
    select h.code_id, inside.time from inside cross join ${lookUp('history', 'h', isHeld)}
  )`;
}
