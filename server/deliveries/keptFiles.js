import { compose } from 'node:stream';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { v7 as timeOrderedUuid } from 'uuid';
import { DAY_MS } from '../../core/index.js';
import { findOwned } from '../company/rows.js';
import { ApiError } from '../errors.js';
import { PAGE_SIZE, readPage } from '../http/paging.js';

const CHUNK_BYTES = 2 ** 20;

/** Removes files that never reached the ledger, with their chunks and parts. */
export const discardFiles = ({ db }, tenantId, state) =>
  db
    .deleteFrom('deliveryFiles')
    .where('tenantId', '=', tenantId)
    .where('state', '=', state);

/** Removes the staged parts of those of some deliveries that were not accepted. */
export async function discardParts({ db }, deliveryIds) {
  for (const id of deliveryIds) {
    const accepted = db
      .selectFrom('supplierDeliveries')
      .select('id')
      .where('id', '=', id);
    await db
      .deleteFrom('deliveryParts')
      .where('deliveryId', '=', id)
      .where('deliveryId', 'not in', accepted)
      .execute();
  }
}

/** Resolves to the file's row. */
export async function requireNotImported({ db }, tenantId, id) {
  const file = await findOwned(db, 'deliveryFiles', {
    tenantId,
    id,
    thing: 'file',
  });
  if (file.state === 'accepted') {
    throw new ApiError(
      409,
      'already_imported',
      'This file has been imported already.',
    );
  }
  return file;
}

/** Keeps a file, which nobody sees until its state changes. */
export async function stageFile({ db, now }, tenantId, upload, fields) {
  // What a killed server was staging.
  await discardFiles({ db }, tenantId, 'staging')
    .where('createdAt', '<', now() - DAY_MS)
    .execute();
  const id = timeOrderedUuid();
  await db
    .insertInto('deliveryFiles')
    .values({
      ...fields,
      id,
      tenantId,
      size: upload.size,
      state: 'staging',
      createdAt: now(),
    })
    .execute();
  await keepBytes(db, id, upload.read());
  return id;
}

async function keepBytes(db, fileId, chunks) {
  let held = [];
  let size = 0;
  let number = 0;
  async function write() {
    const bytes = Buffer.concat(held);
    held = [];
    size = 0;
    await db
      .insertInto('deliveryFileChunks')
      .values({ fileId, number: number++, bytes })
      .execute();
  }
  const gzip = createGzip({ level: constants.Z_BEST_SPEED });
  for await (const bytes of compose(chunks, gzip)) {
    if (size >= CHUNK_BYTES) {
      await write();
    }
    held.push(bytes);
    size += bytes.length;
  }
  await write();
}

async function* chunksOf(db, fileId) {
  for (let number = 0; ; number += 1) {
    const chunk = await db
      .selectFrom('deliveryFileChunks')
      .select('bytes')
      .where(eb => eb.and({ fileId, number }))
      .executeTakeFirst();
    if (!chunk) {
      return;
    }
    yield chunk.bytes;
  }
}

/** A stream of the file as it came. */
export const keptBytes = ({ db }, fileId) =>
  compose(chunksOf(db, fileId), createGunzip());

export const visibleFiles = ({ db }, tenantId) =>
  db
    .selectFrom('deliveryFiles')
    .selectAll()
    .where('tenantId', '=', tenantId)
    .where('state', '<>', 'staging');

/** A page of `visibleFiles`, newest first. The cursor is the id of the last. */
export function listFiles(query, { cursor, size = PAGE_SIZE }) {
  const files = query
    .$if(Boolean(cursor), all => all.where('id', '<', cursor))
    .orderBy('id', 'desc');
  return readPage(
    limit => files.limit(limit).execute(),
    last => last.id,
    Math.min(size, PAGE_SIZE),
  );
}
