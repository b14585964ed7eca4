import { sql } from 'kysely';
import { jsonRows, selectArrays } from '../ledger/json.js';
import { readStock } from '../ledger/stockTable.js';
import { CODES_PER_SLICE, inSlices, runSlice } from '../work/slices.js';
import { departuresOf } from './departures.js';

const NOTHING = Object.freeze([]);

const byKey = (a, b) => (a.key < b.key ? -1 : 1);

/** `[time, keys]` of the codes that a shipment took, in the order that they left. */
function departuresByTime(event) {
  const departures = new Map();
  for (const [key, time] of departuresOf(event)) {
    const keys = departures.get(time) ?? [];
    keys.push(key);
    departures.set(time, keys);
  }
  return [...departures].sort(([a], [b]) => a - b);
}

/**
 * For each code, its row of history once the shipment's steps at a time are
 * taken, with the event that last moved it and the step that first named it.
 */
function readRows(scope, ids, time, eventId) {
  const { amongIds, lookUp } = jsonRows(scope.dialect);
  const first = column => sql`(select ${sql.ref(column)} from history
    where code_id = s.id order by time, event_id limit 1)`;
  const movedBy = sql`(select max(event_id) from history where code_id = s.id
    and time = h.updated_at and parent_id = h.parent_id)`;
  return selectArrays(
    scope,
    sql`s.id, h.parent_id, s.levels_inside, s.key, h.lot, h.expiry,
      h.content_gtin, h.content_count, h.updated_at, ${movedBy},
      ${first('time')}, ${first('event_id')}, h.contents_known`,
    sql`from stock s cross join ${lookUp(
      'history',
      'h',
      sql`h.code_id = s.id and (h.time, h.event_id, h.position) = (
        select time, event_id, position from history
        where code_id = s.id and (time, event_id) <= (${time}, ${eventId})
        order by time desc, event_id desc, position desc limit 1)`,
    )} where s.id ${amongIds(ids)}`,
  );
}

const codeOf = row => ({
  id: row[0],
  key: row[3],
  lot: row[4] ?? undefined,
  expiry: row[5] ?? undefined,
  // What a label says is no longer true of a container that has been emptied.
  contentGtin: row[12] ? null : row[6],
  contentCount: row[7],
  packedAt: row[8],
  packedBy: row[9],
  firstSeenAt: row[10],
  firstSeenBy: row[11],
  commissioning: undefined,
  outermost: undefined,
  children: row[2] > 0 ? [] : NOTHING,
});

/**
 * Lists of the ids of codes that were in some containers at a time, or went in or
 * out just then. `containers` may grow meanwhile.
 */
async function* idsInside(scope, containers, time) {
  const { amongIds } = jsonRows(scope.dialect);
  // A container may hold one code or thousands, so each read goes by the last.
  for (let next = 0, size = 1; next < containers.length;) {
    const ids = containers.slice(next, next + size).map(code => code.id);
    const found = await runSlice(() =>
      selectArrays(
        scope,
        sql`code_id`,
        sql`from history where parent_id ${amongIds(ids)}
          and until >= ${time} and time <= ${time}`,
      ),
    );
    yield found.flat();
    next += ids.length;
    size = Math.ceil(ids.length * Math.min(2, CODES_PER_SLICE / found.length));
  }
}

/** Adds to `found` the codes with some keys, and all that they held at a time. */
async function readTrees(scope, event, found, [time, keys]) {
  const containers = [];
  function add(row, parent) {
    const code = codeOf(row);
    if (!found.has(code.id)) {
      found.set(code.id, code);
      code.outermost = parent?.outermost ?? code;
      parent?.children.push(code);
      if (code.children !== NOTHING) {
        containers.push(code);
      }
    }
  }

  await inSlices(keys, async some => {
    const ids = (await readStock(scope, some, ['id'])).map(row => row.id);
    // Their own labels go on record at Confirm, even if they had left by then.
    for (const row of await readRows(scope, ids, event.eventTime, event.id)) {
      add(row);
    }
  });
  for await (const ids of idsInside(scope, containers, time)) {
    await inSlices(ids, async some => {
      for (const row of await readRows(scope, some, time, event.id)) {
        const [, parentId] = row;
        if (found.has(parentId)) {
          add(row, found.get(parentId));
        }
      }
    });
  }
  await inSlices(containers, some =>
    some.forEach(code => code.children.sort(byKey)),
  );
}

/**
 * A shipment's goods as they stood when they left: the `outermost` codes with
 * their `children`, all `codes` in one list, and `leftAt`.
 */
export async function readContents(scope, event) {
  const found = new Map();
  const departures = await runSlice(() => departuresByTime(event));
  for (const departure of departures) {
    await readTrees(scope, event, found, departure);
  }
  const codes = [...found.values()];
  return {
    codes,
    outermost: codes.filter(code => code.outermost === code).sort(byKey),
    leftAt: departures.at(-1)?.[0] ?? event.eventTime,
  };
}
