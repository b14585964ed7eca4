import { setImmediate } from 'node:timers/promises';
import { epcisEventsOf, isImplied } from '../../core/epcis/index.js';
import { readConfig } from '../company/config.js';
import { withDetails } from '../ledger/queries.js';
import { firstPlace, rowsFrom } from './rows.js';

const ROWS_AT_ONCE = 100;
const CODES_AT_ONCE = 5000;

/**
 * Orders the EPCIS events of one record. Unlike an index, it still marks the
 * same spot after a late event has changed the record's unpackings.
 */
const partOf = event =>
  isImplied(event) ? event.eventID.slice('urn:uuid:'.length) : 'own';

/** Cuts rows into groups whose codes are few enough to load together. */
function* groupsOf(found) {
  let group = [];
  let codes = 0;
  for (const item of found) {
    if (group.length > 0 && codes + item.row.codeCount > CODES_AT_ONCE) {
      yield group;
      group = [];
      codes = 0;
    }
    group.push(item);
    codes += item.row.codeCount;
  }
  if (group.length > 0) {
    yield group;
  }
}

/**
 * Each `{ event, place }` that passes `filter`, which is any of `from`,
 * `before` and `recordedFrom`, in milliseconds. A later walk can `start` at any
 * place that this one gives. `wanted` is how many the caller means to take.
 */
export async function* walkEvents(
  app,
  tenantId,
  filter,
  { start, wanted = ROWS_AT_ONCE } = {},
) {
  const { from = -Infinity, before = Infinity } = filter;
  const { companyPrefixes } = await readConfig(app, tenantId);
  const first = start ?? (await firstPlace(app, tenantId, filter));
  const size = Math.min(wanted, ROWS_AT_ONCE);

  const isDue = (event, { version, part }) => {
    const time = Date.parse(event.eventTime);
    const isSent = version === start?.version && part < start.part;
    return time >= from && time < before && !isSent;
  };

  for await (const found of rowsFrom(app, tenantId, filter, first, size)) {
    for (const group of groupsOf(found)) {
      // SQLite answers without waiting, so other requests need a turn.
      await setImmediate();
      const rows = group.map(({ row }) => row);
      const records = await withDetails(app, tenantId, rows);
      for (const [at, record] of records.entries()) {
        for (const event of epcisEventsOf(record, companyPrefixes)) {
          const place = { ...group[at].place, part: partOf(event) };
          if (isDue(event, place)) {
            yield { event, place };
          }
        }
      }
    }
  }
}
