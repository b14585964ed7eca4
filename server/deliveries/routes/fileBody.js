import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { badRequest, tooLarge } from '../../errors.js';
import { objectOf, TEXT } from '../../http/schemas.js';
import { MAX_FILE_BYTES } from '../file/limits.js';

const TYPES = [
  'application/xml',
  'text/xml',
  'application/json',
  'application/ld+json',
];

// Other requests are served between chunks.
const CHUNK_BYTES = 128 * 1024;

const DESTINATION = objectOf(
  {},
  {
    destGln: {
      ...TEXT,
      description: "The receiving site, in place of the file's",
    },
  },
);

/** Makes the body of a plugin's routes the stream of an EPCIS file. */
export function acceptEpcisFiles(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(TYPES, async (request, stream) => stream);
}

/** What such a route has among its options, and in its schema. */
export const FILE_OPTIONS = {
  bodyLimit: MAX_FILE_BYTES,
  config: { bodyGoesToDisk: true },
};
export const FILE_SCHEMA = { consumes: TYPES, querystring: DESTINATION };

async function* chunksOf(file, size) {
  for (let position = 0; position < size; position += CHUNK_BYTES) {
    const buffer = Buffer.alloc(Math.min(CHUNK_BYTES, size - position));
    await file.read({ buffer, position });
    yield buffer;
  }
}

async function* bytesOf(stream) {
  try {
    // A refusal must still reach the client.
    yield* stream?.iterator({ destroyOnReturn: false }) ?? [];
  } catch {
    throw badRequest('The upload was cut off.');
  }
}

/**
 * Takes in a request's body and runs `work({ size, read() })` on it. The body
 * waits on disk, so that a slow sender takes no memory and holds up no other file.
 */
export async function withUpload({ body }, work) {
  const path = join(tmpdir(), `sct-upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    // It lasts while it is open, so a killed server leaves nothing behind.
    await unlink(path);
    let size = 0;
    for await (const bytes of bytesOf(body)) {
      size += bytes.length;
      if (size > MAX_FILE_BYTES) {
        throw tooLarge(MAX_FILE_BYTES);
      }
      await file.appendFile(bytes);
    }
    return await work({ size, read: () => chunksOf(file, size) });
  } finally {
    body?.resume();
    await file.close();
  }
}
