import { MAX_DIAGNOSTICS_BYTES } from '../../core/limits.js';
import { ApiError, badRequest } from '../errors.js';

// Room for the boundaries and headers around the file.
export const MAX_BODY_BYTES = MAX_DIAGNOSTICS_BYTES + 16 * 1024;
const ZIP_SIGNATURE = 'PK\x03\x04';

const tooLarge = () =>
  new ApiError(
    413,
    'too_large',
    `Diagnostics can be at most ${MAX_DIAGNOSTICS_BYTES / 2 ** 20} MB.`,
  );

const malformed = () =>
  badRequest('Send one zip file as the multipart part named "file".');

async function readPart(request) {
  let part;
  let zip;
  try {
    part = await request.file();
    part.file.on('limit', () => part.file.destroy(tooLarge()));
    zip = await part.toBuffer();
  } catch {
    // The parser's faults all come from the upload, and most carry no status.
    throw part?.file.truncated ? tooLarge() : malformed();
  }
  const signature = zip.toString('latin1', 0, ZIP_SIGNATURE.length);
  if (part.fieldname !== 'file' || signature !== ZIP_SIGNATURE) {
    throw malformed();
  }
  return zip;
}

/** The parser limits the file, and not what is sent around it. */
const overflow = stream =>
  new Promise((_, reject) => {
    let received = 0;
    stream.on('data', ({ length }) => {
      received += length;
      if (received > MAX_BODY_BYTES) {
        reject(tooLarge());
      }
    });
  });

/** The bytes of the one zip file in a multipart request. */
export const readZip = request =>
  Promise.race([readPart(request), overflow(request.raw)]);
