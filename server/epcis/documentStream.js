import { Readable } from 'node:stream';

/**
 * A format gives the text of one `event`, the `separator` of two, and the two
 * texts `around` the events of a document that has none.
 */
export const JSON_FORMAT = {
  type: 'application/ld+json',
  separator: ',\n',
  event: event => JSON.stringify(event),
  around: document => JSON.stringify(document).split(/(?=\]\}+$)/),
};

async function* textOf({ around, separator }, document, lists) {
  const [head, tail] = around(document);
  // The head waits for the first event, so that a fault in the first query is
  // still answered as an error and not as a broken download.
  let isEmpty = true;
  for await (const texts of lists) {
    yield (isEmpty ? head : separator) + texts.join(separator);
    isEmpty = false;
  }
  yield (isEmpty ? head : '') + tail;
}

/** A document around lists of events' texts, which are read only as fast as it is sent. */
export const documentStream = (format, document, lists) =>
  Readable.from(textOf(format, document, lists), { objectMode: false });
