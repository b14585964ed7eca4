import { randomUUID } from 'node:crypto';
import { partsOf, ssccKey } from '../../core/gs1/keys.js';
import { readConfig } from '../company/config.js';
import { exclusively } from '../company/exclusively.js';
import { invalid, notFound } from '../errors.js';
import { freeSsccs } from './numbers.js';

/** Takes new numbers for good, and gives their batch's id. */
export const drawBatch = (app, tenantId, { userId, note, ...wanted }) =>
  exclusively(app.db, tenantId, async db => {
    const { companyPrefixes } = await readConfig({ db }, tenantId);
    if (!companyPrefixes.includes(wanted.prefix)) {
      throw invalid('Add this company prefix in Settings first.', 'prefix');
    }
    const ssccs = await freeSsccs(db, tenantId, wanted);
    const latest = await batchesOf({ db }, tenantId)
      .limit(1)
      .executeTakeFirst();
    const id = randomUUID();
    await db
      .insertInto('labelBatches')
      .values({
        id,
        tenantId,
        number: (latest?.number ?? 0) + 1,
        userId,
        createdAt: app.now(),
        note,
        count: ssccs.length,
        firstSscc: ssccs[0],
        lastSscc: ssccs.at(-1),
      })
      .execute();
    await db
      .insertInto('labels')
      .values(
        ssccs.map(sscc => ({ tenantId, key: ssccKey(sscc), batchId: id })),
      )
      .execute();
    return id;
  });

/** A query of the batches, newest first. */
export const batchesOf = ({ db }, tenantId) =>
  db
    .selectFrom('labelBatches')
    .innerJoin('users', 'users.id', 'labelBatches.userId')
    .innerJoin('tenants', 'tenants.id', 'labelBatches.tenantId')
    .selectAll('labelBatches')
    .select(['users.name as userName', 'tenants.name as companyName'])
    .where('labelBatches.tenantId', '=', tenantId)
    .orderBy('number', 'desc');

export async function readBatch(app, tenantId, id) {
  const batch = await batchesOf(app, tenantId)
    .where('labelBatches.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('batch of labels'));
  const rows = await app.db
    .selectFrom('labels')
    .select('key')
    .where('batchId', '=', id)
    .orderBy('key')
    .execute();
  return { ...batch, ssccs: rows.map(({ key }) => partsOf(key).sscc) };
}
