import { byStepOrder, chunksOf } from '../../core/index.js';
import { summaryOf } from './eventTable.js';
import { History, PRESENT, samePlace } from './history.js';
import { ENTRY_FIELDS, readStock } from './stockTable.js';

/** Notes when each event moved a code between two moments, by itself or in a container. */
async function addMoves(history, key, from, to, times) {
  await history.readUntilFound(
    missing => history.codes.has(key) || missing.add(key),
  );
  const { rows } = history.codes.get(key);
  for (const [at, row] of rows.entries()) {
    const { entry } = row;
    const start = from && byStepOrder(row, from) <= 0 ? from : row;
    const end = byStepOrder(rows[at + 1] ?? to, to) < 0 ? rows[at + 1] : to;
    if (byStepOrder(start, end) < 0) {
      if (
        start === row &&
        !samePlace(entry, rows[at - 1]?.entry) &&
        entry.updatedAt === row.time
      ) {
        times.set(row.eventId, row.time);
      }
      if (entry.parentKey) {
        await addMoves(history, entry.parentKey, start, end, times);
      }
    }
  }
}

/** A code's entry, and the events that scanned or moved it, oldest first. */
export async function historyOfCode(scope, key) {
  const { db, tenantId } = scope;
  const [row] = await readStock(scope, [key], ['id', ...ENTRY_FIELDS]);
  if (!row) {
    return { events: [] };
  }
  const { id, ...entry } = row;
  const scans = await db
    .selectFrom('steps')
    .select(['eventId', 'lastTime'])
    .where('codeId', '=', id)
    .where('role', 'in', ['scanned', 'counted'])
    .execute();
  const times = new Map(scans.map(scan => [scan.eventId, scan.lastTime]));
  await addMoves(new History(scope, 0), key, undefined, PRESENT, times);

  const events = [];
  for (const ids of chunksOf(Array.from(times.keys()), 1000)) {
    const rows = await db
      .selectFrom('events')
      .selectAll()
      .where('tenantId', '=', tenantId)
      .where('id', 'in', ids)
      .execute();
    events.push(...rows.map(summaryOf));
  }
  const momentOf = event => ({
    time: event.stepTime,
    eventId: event.id,
    position: 0,
  });
  return {
    entry: entry.state ? entry : undefined,
    events: events
      .map(event => ({ ...event, stepTime: times.get(event.id) }))
      .sort((a, b) => byStepOrder(momentOf(a), momentOf(b))),
  };
}
