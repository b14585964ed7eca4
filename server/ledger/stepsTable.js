import { sql } from 'kysely';
import { OPERATIONS } from '../../core/index.js';
import { jsonRows, Rows } from './json.js';

/** Stores which codes the steps of a replay's events concern, and in what role. */
export async function writeSteps(scope, { events, history, subject }) {
  const rows = new Rows(
    'steps',
    ['role', 'event_id', 'first_time', 'last_time'],
    ['code_id'],
  );
  for (const decided of events.values()) {
    const { event, steps, firstTime, lastTime } = decided;
    const add = (role, { id }) =>
      rows.add([role, event.id, firstTime, lastTime], [id]);
    if (decided === subject && !event.voided) {
      const role = OPERATIONS[event.op].onlyCounts ? 'counted' : 'scanned';
      for (const { key, kind } of steps) {
        if (kind !== 'confirm') {
          add(role, history.codes.get(key));
        }
      }
    }
    decided.containers.forEach(code => add('container', code));
    decided.affected.forEach(code => add('affected', code));
  }
  await rows.insert(scope);
}

/** The events that may have come between an event's revised steps, or it between theirs. */
export async function overlappingEvents({ db, dialect }, decided) {
  const { event, firstTime, lastTime, moved, affected, containers } = decided;
  if (moved.length + affected.length + containers.size === 0) {
    return [];
  }
  const eventsOn = (codes, roles) => sql`
    select event_id from steps
    where code_id ${jsonRows(dialect).amongIds(codes.map(code => code.id))}
      and role in (${sql.join(roles)})
      and last_time >= ${firstTime} and first_time <= ${lastTime}`;
  // Two events that only take from the same container are not in each other's way.
  const { rows } = await sql`
    ${eventsOn([...moved, ...affected], ['scanned', 'affected', 'container'])}
    union ${eventsOn([...containers], ['scanned', 'affected'])}
  `.execute(db);
  return rows.map(row => row.eventId).filter(id => id !== event.id);
}
