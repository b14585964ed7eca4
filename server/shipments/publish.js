import { declaredInError, unusedIdOf } from '../../core/epcis/index.js';
import { keyFromUri } from '../../core/index.js';
import { shipmentEventOf } from '../../core/shipments/records.js';
import { exclusively } from '../company/exclusively.js';
import {
  appendRecords,
  lastRecord,
  publishedOf,
  readBodies,
} from '../epcis/recordTable.js';
import { Rows } from '../ledger/json.js';
import { createSharedWork } from '../work/sharedWork.js';
import { runSlice, slicesOf } from '../work/slices.js';
import { describeShipment } from './describe.js';
import { updateShipment } from './revisions.js';

// A partner's records are stored when it first reads them, not when the goods
// leave. A large shipment then costs the dock nothing, and a mistake that is put
// right before the partner asks is never shown to it.

/**
 * Gives a shipment's records the ids under which its customer reads them, now or
 * later. Returns the `fresh` ones, and the published rows that are now `untrue`.
 */
export async function nameRecords(reader, { id, records }) {
  const { standing, usedIds } = await runSlice(() => publishedOf(reader, id));
  const fresh = [];
  function name(record) {
    const { digest } = record;
    record.id = standing.get(digest)?.id ?? unusedIdOf(id, digest, usedIds);
    if (!standing.delete(digest)) {
      fresh.push(record);
    }
  }
  for (const some of slicesOf(records)) {
    await runSlice(() => some.forEach(name));
  }
  return { fresh, untrue: [...standing.values()] };
}

/** Gives the ids of the fresh records that are about the same as an untrue event. */
function correctionsAmong(fresh) {
  const subjectsOf = (kind, parentKey, keys) =>
    kind === 'commissioning' ? keys : [`${kind} ${parentKey}`];
  const ids = new Map();
  for (const { id, kind, parent, codes } of fresh) {
    const keys = codes.map(code => code.key);
    subjectsOf(kind, parent?.key, keys).forEach(name => ids.set(name, id));
  }
  return ({ bizStep, parentID, epcList }) => {
    const subjects = subjectsOf(
      bizStep,
      keyFromUri(parentID),
      epcList?.map(keyFromUri),
    );
    return [...new Set(subjects.flatMap(name => ids.get(name) ?? []))];
  };
}

/**
 * The writes that correct what was published, each of a size for one slice. A
 * write takes a reader in a transaction, and the first `sequence` and the
 * `recordTime` to use.
 */
function* writesFor({ id: eventId, event, prefixes }, { fresh, untrue }) {
  const append = (reader, sequence, records, bodyOf) =>
    appendRecords(
      reader,
      records.map((record, at) => ({
        sequence: sequence + at,
        id: record.id,
        eventId,
        digest: record.digest,
        body: bodyOf(record, at),
      })),
    );

  const correctionsOf = untrue.length > 0 && correctionsAmong(fresh);
  for (const rows of slicesOf(untrue)) {
    yield async (reader, { sequence, recordTime }) => {
      const bodies = await readBodies(reader, rows);
      const time = Math.max(recordTime, ...rows.map(row => row.recordTime + 1));
      await append(reader, sequence, rows, (row, at) => {
        const body = JSON.parse(bodies[at]);
        return declaredInError(body, time, correctionsOf(body));
      });
    };
  }
  for (const records of slicesOf(fresh)) {
    yield async (reader, { sequence, recordTime }) => {
      await append(reader, sequence, records, record =>
        shipmentEventOf(event, { ...record, recordTime }, prefixes),
      );
      const index = new Rows(
        'partner_codes',
        ['partner_gln', 'sequence'],
        ['code_id'],
      );
      records.forEach(({ parent = [], codes }, at) =>
        codes
          .concat(parent)
          .forEach(code =>
            index.add([reader.partnerGln, sequence + at], [code.id]),
          ),
      );
      await index.insert(reader);
    };
  }
}

/**
 * Stops short if the shipment changes or another process publishes meanwhile.
 * It is then still due, and the next try writes only what is missing.
 */
async function publish(reader, id) {
  const { tenantId } = reader;
  let last = await runSlice(() => lastRecord(reader));
  const shipment = await describeShipment(reader, tenantId, id);
  const ifUnchanged = (values, write) =>
    runSlice(() =>
      exclusively(reader.db, tenantId, async db => {
        const locked = { ...reader, db };
        const isUnchanged =
          (await lastRecord(locked)).sequence === last.sequence &&
          (await updateShipment(locked, shipment, values));
        if (isUnchanged && write) {
          const recordTime = Math.max(last.recordTime, reader.now());
          await write(locked, { sequence: last.sequence + 1, recordTime });
          last = await lastRecord(locked);
        }
        return isUnchanged;
      }),
    );
  for (const write of writesFor(
    shipment,
    await nameRecords(reader, shipment),
  )) {
    if (!(await ifUnchanged({ publishedVersion: 0 }, write))) {
      return;
    }
  }
  await ifUnchanged({ publishedVersion: shipment.version });
}

const publishing = createSharedWork();

/** Works on one of a partner's shipments that is due, or waits for the request that does. */
export const publishShipment = (reader, id) =>
  publishing.run(`${reader.tenantId} ${reader.partnerGln}`, () =>
    publish(reader, id),
  );

/** The id of a partner's oldest shipment that is new or may have changed. */
export async function nextUnpublished({ db, tenantId, partnerGln }) {
  const due = await db
    .selectFrom('shipments')
    .select('id')
    .where(eb => eb.and({ tenantId, destGln: partnerGln }))
    .whereRef('publishedVersion', '<', 'version')
    .orderBy('eventTime')
    .limit(1)
    .executeTakeFirst();
  return due?.id;
}
