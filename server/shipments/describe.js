import {
  byRecordOrder,
  lotsOf,
  shipmentRecordsOf,
} from '../../core/shipments/records.js';
import { findOwned } from '../company/rows.js';
import { digestOf } from '../digest.js';
import { getEvent } from '../ledger/eventTable.js';
import { readingScope } from '../ledger/scope.js';
import { runSlice, slicesOf } from '../work/slices.js';
import { readContents } from './contents.js';
import { DEPARTURE_DETAILS } from './departures.js';
import { addOrigins } from './origins.js';

/** Made from keys, so that a new company prefix changes no record. */
const recordDigestOf = record =>
  digestOf({
    ...record,
    parent: record.parent?.key,
    codes: record.codes.map(code => code.key),
    lots: lotsOf(record),
  });

/**
 * A shipment as its customer should know it: its row, the `event`, its `codes`,
 * the `outermost` of them, and its `records` in order. Each record has a `digest`,
 * and so has the whole.
 *
 * It is read in many slices and no transaction, and read again if it changed.
 */
export async function describeShipment(app, tenantId, id) {
  const readRow = () =>
    findOwned(app.db, 'shipments', { tenantId, id, thing: 'shipment' });
  for (;;) {
    const row = await runSlice(readRow);
    const scope = await runSlice(() => readingScope(app, tenantId));
    const event = await runSlice(() => getEvent(scope, id, DEPARTURE_DETAILS));
    const { outermost, codes, leftAt } = await readContents(scope, event);
    await addOrigins(scope, codes);
    if ((await runSlice(readRow)).version !== row.version) {
      continue;
    }
    event.leftAt = leftAt;
    const records = [];
    for (const some of slicesOf(shipmentRecordsOf(event, outermost))) {
      await runSlice(() =>
        some.forEach(record =>
          records.push({ ...record, digest: recordDigestOf(record) }),
        ),
      );
    }
    records.sort(byRecordOrder);
    const digest = digestOf(records.map(record => record.digest));
    const prefixes = scope.config.companyPrefixes;
    return { ...row, event, codes, outermost, records, digest, prefixes };
  }
}
