import { createHash } from 'node:crypto';
import {
  byRecordOrder,
  lotsOf,
  shipmentRecordsOf,
} from '../../core/shipments/records.js';
import { findOwned } from '../company/rows.js';
import { inTurn, turnsOf } from '../epcis/turns.js';
import { getEvent } from '../ledger/eventTable.js';
import { readingScope } from '../ledger/scope.js';
import { readContents } from './contents.js';
import { addOrigins } from './origins.js';

const hashOf = value =>
  createHash('sha256').update(JSON.stringify(value)).digest('base64url');

/** Made from keys, so that a new company prefix changes no record. */
const digestOf = record =>
  hashOf({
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
 * It is read in many turns and no transaction, and read again if it changed.
 */
export async function describeShipment(app, tenantId, id) {
  const readRow = () =>
    findOwned(app.db, 'shipments', { tenantId, id, thing: 'shipment' });
  for (;;) {
    const row = await inTurn(readRow);
    const scope = await inTurn(() => readingScope(app, tenantId));
    const event = await inTurn(() => getEvent(scope, id, ['outcomes']));
    const { outermost, codes, leftAt } = await readContents(scope, event);
    await addOrigins(scope, codes);
    if ((await inTurn(readRow)).version !== row.version) {
      continue;
    }
    event.leftAt = leftAt;
    const records = [];
    for (const some of turnsOf(shipmentRecordsOf(event, outermost))) {
      await inTurn(() =>
        some.forEach(record =>
          records.push({ ...record, digest: digestOf(record) }),
        ),
      );
    }
    records.sort(byRecordOrder);
    const digest = hashOf(records.map(record => record.digest));
    const prefixes = scope.config.companyPrefixes;
    return { ...row, event, codes, outermost, records, digest, prefixes };
  }
}
