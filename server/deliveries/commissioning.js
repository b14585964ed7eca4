import { sql } from 'kysely';
import { chunksOf } from '../../core/index.js';
import { jsonRows } from '../ledger/json.js';
import { stockByKeys } from '../ledger/stockTable.js';

const KEYS_AT_ONCE = 20000;

/** The parts of standing deliveries that announced any of these codes, latest first. */
async function partsAnnouncing(scope, keys) {
  const { lookUp } = jsonRows(scope.dialect);
  const ids = new Set();
  for (const some of chunksOf(keys, KEYS_AT_ONCE)) {
    const { rows } = await sql`
      select id from delivery_parts where tenant_id = ${scope.tenantId} and id in (
        select scan.event_id ${stockByKeys(scope, some)} cross join
          ${lookUp('steps', 'scan', sql`scan.code_id = s.id and scan.role = 'scanned'`)})
    `.execute(scope.db);
    rows.forEach(row => ids.add(row.id));
  }
  return Array.from(ids).sort().reverse();
}

/**
 * The suppliers' own commissioning events for some codes, each as `{ eventTime,
 * tzOffset, readPoint, bizLocation, lot, expiry, keys }` with only those codes.
 * Places are URIs, as the supplier wrote them. `scope` is the ledger's.
 */
export async function commissioningOf(scope, keys) {
  const wanted = new Set(keys);
  const events = new Map();
  for (const id of await partsAnnouncing(scope, keys)) {
    const part = await scope.db
      .selectFrom('deliveryParts')
      .select('commissionings')
      .where('id', '=', id)
      .executeTakeFirst();
    for (const { keys: all, ...event } of JSON.parse(
      part?.commissionings ?? '[]',
    )) {
      const name = JSON.stringify(event);
      for (const key of all.filter(each => wanted.delete(each))) {
        if (!events.has(name)) {
          events.set(name, { ...event, keys: [] });
        }
        events.get(name).keys.push(key);
      }
    }
  }
  return Array.from(events.values());
}
