import { objectOf, RECORD } from '../http/schemas.js';
import { runSlice, slicesOf } from '../work/slices.js';
import { documentStream, JSON_FORMAT } from './documentStream.js';
import { readBodies } from './recordTable.js';

// Stored text is only copied, which is several times quicker than other work.
const CODES_COPIED_PER_SLICE = 2000;

export const queryOf = parameters => ({
  ...objectOf({}, parameters),
  additionalProperties: false,
});

export const documentOf = type => ({ ...RECORD, description: `An ${type}` });

export function readerOf({ server: { db, dialect, now }, auth }) {
  const { tenantId, partnerGln } = auth;
  return { db, dialect, now, tenantId, partnerGln };
}

/** A document of the records on some pages, each passed through `translate`. */
export function recordStream(reader, document, pages, translate = String) {
  async function* bodies() {
    for await (const rows of pages) {
      for (const some of slicesOf(rows, CODES_COPIED_PER_SLICE)) {
        yield runSlice(async () =>
          (await readBodies(reader, some)).map(translate),
        );
      }
    }
  }
  return documentStream(JSON_FORMAT, document, bodies());
}
