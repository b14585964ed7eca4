import { Readable } from 'node:stream';
import { epcisDocument } from '../../core/epcis/index.js';
import { walkRecords } from './walk.js';

async function* documentText(app, tenantId, filter) {
  const [head, tail] = JSON.stringify(epcisDocument([], app.now())).split('[]');
  // The head waits for the first event, so that a fault in the first query is
  // still answered as an error and not as a broken download.
  let lead = `${head}[`;
  let isEmpty = true;
  for await (const { body } of walkRecords(app, tenantId, filter)) {
    yield `${lead}\n${body}`;
    lead = ',';
    isEmpty = false;
  }
  yield `${isEmpty ? lead : ''}\n]${tail}\n`;
}

/** An EPCISDocument, one event to a line, read only as fast as it is sent. */
export const documentStream = (app, tenantId, filter) =>
  Readable.from(documentText(app, tenantId, filter), { objectMode: false });
