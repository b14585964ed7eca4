import { byStepOrder } from '../../core/index.js';
import { getSummaries } from './eventTable.js';
import { History, PRESENT, samePlace } from './history.js';
import { ENTRY_FIELDS, readStock } from './stockTable.js';
import { storiesOf } from './story.js';

/** A code's entry, and the events that scanned or moved it, oldest first. */
export async function historyOfCode(scope, key) {
  const [stored] = await readStock(scope, [key], ['id', ...ENTRY_FIELDS]);
  if (!stored) {
    return { events: [] };
  }
  const { id, ...entry } = stored;
  const scans = await scope.db
    .selectFrom('steps')
    .select(['eventId', 'lastTime'])
    .where('codeId', '=', id)
    .where('role', 'in', ['scanned', 'counted'])
    .execute();
  const times = new Map(scans.map(scan => [scan.eventId, scan.lastTime]));
  const history = new History(scope, 0);
  const [story] = await storiesOf(history, [key], undefined, PRESENT);
  for (const { row, before, isNew } of story) {
    // Other rows only fill in a label or a level.
    if (
      isNew &&
      row.entry.updatedAt === row.time &&
      !samePlace(row.entry, before)
    ) {
      times.set(row.eventId, row.time);
    }
  }

  const events = Array.from((await getSummaries(scope, times.keys())).values());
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
