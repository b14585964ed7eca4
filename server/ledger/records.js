import { createHash } from 'node:crypto';
import {
  declaredInError,
  epcisEventOf,
  recordIdOf,
} from '../../core/epcis/index.js';
import {
  appendRecords,
  lastRecord,
  publishedOf,
  readBodies,
} from '../epcis/recordTable.js';

/** The same for two records that say the same of the same goods. */
function digestOf({ kind, time, parentKey, contentsStayAt, keys, scans = [] }) {
  const lists = [keys.toSorted(), scans.map(code => code.key)];
  return createHash('sha256')
    .update([kind, time, parentKey, contentsStayAt, ...lists].join(' '))
    .digest('base64url');
}

/**
 * Makes `records` the standing records of an event, by appending alone: those
 * that are no longer true are declared in error, and the new ones follow.
 */
export async function publishRecords(scope, event, records) {
  const { standing: untrue, usedIds } = await publishedOf(scope, event.id);
  const fresh = [];
  for (const record of records) {
    const digest = digestOf(record);
    if (!untrue.delete(digest)) {
      const id = recordIdOf(event.id, { ...record, digest }, usedIds);
      usedIds.add(id);
      fresh.push({ ...record, id, digest });
    }
  }
  if (untrue.size + fresh.length === 0) {
    return;
  }

  let { sequence, recordTime } = await lastRecord(scope);
  recordTime = Math.max(recordTime, scope.now);
  untrue.forEach(
    row => (recordTime = Math.max(recordTime, row.recordTime + 1)),
  );
  const add = ({ id, digest }, body) =>
    appendRecords(scope, [
      { sequence: ++sequence, id, eventId: event.id, digest, body },
    ]);

  const freshIds = fresh.map(record => record.id);
  for (const row of untrue.values()) {
    const [body] = await readBodies(scope, [row]);
    await add(row, declaredInError(JSON.parse(body), recordTime, freshIds));
  }
  const prefixes = scope.config.companyPrefixes;
  for (const record of fresh) {
    await add(record, epcisEventOf(event, { ...record, recordTime }, prefixes));
  }
}
