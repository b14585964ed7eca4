import { createHash } from 'node:crypto';
import {
  declaredInError,
  epcisEventOf,
  recordIdOf,
} from '../../core/epcis/index.js';

/** The same for two records that say the same of the same goods. */
const digestOf = ({ kind, time, parentKey, keys }) =>
  createHash('sha256')
    .update([kind, time, parentKey, keys.toSorted().join(' ')].join(' '))
    .digest('base64url');

/** The place and time of the tenant's last record. Record times never go back. */
async function lastRecord({ db, tenantId }) {
  const last = await db
    .selectFrom('epcisRecords')
    .select(['sequence', 'recordTime'])
    .where('tenantId', '=', tenantId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last ?? { sequence: 0, recordTime: 0 };
}

const append = ({ db, tenantId }, event, row, body) =>
  db
    .insertInto('epcisRecords')
    .values({
      ...row,
      tenantId,
      eventId: event.id,
      isDeclaration: Number('errorDeclaration' in body),
      eventTime: Date.parse(body.eventTime),
      recordTime: Date.parse(body.recordTime),
      type: body.type,
      action: body.action,
      bizStep: body.bizStep,
      disposition: body.disposition ?? null,
      readGln: event.siteGln,
      bizGln: body.bizLocation ? event.siteGln : null,
      codeCount: Math.max(
        (body.epcList ?? body.childEPCs).length,
        body['sct:scans']?.length ?? 0,
      ),
      body: JSON.stringify(body),
    })
    .execute();

/**
 * Makes `records` the standing records of an event, by appending alone: those
 * that are no longer true are declared in error, and the new ones follow.
 */
export async function publishRecords(scope, event, records) {
  const published = scope.db
    .selectFrom('epcisRecords')
    .where('tenantId', '=', scope.tenantId);
  const rows = await published
    .select(['sequence', 'id', 'digest', 'isDeclaration', 'recordTime'])
    .where('eventId', '=', event.id)
    .execute();
  const declared = new Set(rows.map(row => row.isDeclaration && row.id));
  const untrue = new Map(
    rows
      .filter(row => !declared.has(row.id))
      .sort((a, b) => a.sequence - b.sequence)
      .map(row => [row.digest, row]),
  );
  const usedIds = new Set(rows.map(row => row.id));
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
    append(scope, event, { id, digest, sequence: ++sequence }, body);

  const freshIds = fresh.map(record => record.id);
  for (const row of untrue.values()) {
    const { body } = await published
      .select('body')
      .where('sequence', '=', row.sequence)
      .executeTakeFirstOrThrow();
    await add(row, declaredInError(JSON.parse(body), recordTime, freshIds));
  }
  const prefixes = scope.config.companyPrefixes;
  for (const record of fresh) {
    await add(record, epcisEventOf(event, { ...record, recordTime }, prefixes));
  }
}
