import { counted } from '../../../core/counted.js';
import { CodeTable } from './codes.js';
import { standingEvents } from './corrections.js';
import { Details } from './details.js';
import { readEvent } from './events.js';
import { brokenFile, pastLimit } from './faults.js';
import { Ignored } from './ignored.js';
import { jsonParser } from './json.js';
import { MAX_FILE_EVENTS, MAX_TOKEN_LENGTH } from './limits.js';
import { readMasterData } from './masterData.js';
import { Outline, textIn } from './outline.js';
import { shipmentsOf } from './shipments.js';
import { shippingInError } from './shippingEvents.js';
import { textOf } from './text.js';
import { glnOf } from './values.js';
import { xmlParser } from './xml.js';

// By a file's first character, since its name and its stated type are often wrong.
const FORMATS = {
  '<': { format: 'xml', parserFor: xmlParser },
  '{': { format: 'json', parserFor: jsonParser },
};

function handlersFor(file, events) {
  const senderIn = name => node => {
    file.sender ??= glnOf(textIn(node, name));
  };
  function addEvent(node, line) {
    const event = readEvent(node, line, file);
    if (event && events.push(event) > MAX_FILE_EVENTS) {
      throw pastLimit(counted(MAX_FILE_EVENTS, 'event'), line);
    }
  }
  return new Map([
    ['event', addEvent],
    ['VocabularyElement', (node, line) => readMasterData(node, line, file)],
    ['Sender', senderIn('Identifier')],
    ['sender', senderIn('sender')],
  ]);
}

/** Runs the right parser over the text, and returns the format's name. */
async function parse(texts, codes, handlers) {
  let parser;
  let format;
  let linesBefore = 0;
  let unparsed = 0;
  const outline = new Outline({ codes, handlers, line: () => parser.line() });
  for await (let text of texts) {
    if (!parser) {
      const [blank] = /^\s*/.exec(text);
      linesBefore += blank.split('\n').length - 1;
      text = text.slice(blank.length);
      if (!text) {
        continue;
      }
      if (!FORMATS[text[0]]) {
        throw brokenFile(
          'This is not an EPCIS document in XML or JSON.',
          linesBefore + 1,
        );
      }
      format = FORMATS[text[0]].format;
      parser = FORMATS[text[0]].parserFor(outline, linesBefore);
    }
    const { count } = outline;
    parser.write(text);
    unparsed = outline.count === count ? unparsed + text.length : 0;
    if (unparsed > MAX_TOKEN_LENGTH) {
      throw pastLimit('1 MiB in one value', parser.line());
    }
  }
  if (!parser) {
    throw brokenFile('The file is empty.');
  }
  parser.end();
  return format;
}

/**
 * Reads a supplier's EPCIS file from its chunks of bytes, and changes nothing.
 * Returns `{ format, shipments, inError, products, parties, ignored }`, with products
 * by GTIN and parties by GLN. A broken file throws a 422 with its line and cause.
 */
export async function readFile(chunks) {
  const details = new Details();
  const file = {
    details,
    codes: new CodeTable(details),
    ignored: new Ignored(),
    products: new Map(),
    parties: new Map(),
  };
  const { codes, ignored, products, parties } = file;
  const events = [];
  const format = await parse(textOf(chunks), codes, handlersFor(file, events));
  codes.numbers.clear();

  const shipments = [];
  for (const shipment of await shipmentsOf(
    standingEvents(events, ignored),
    file,
  )) {
    if (shipment.keys.length > 0) {
      shipments.push(shipment);
    } else {
      ignored.note('empty_shipment', shipment.line, shipment.docNumber);
    }
  }
  const inError = shippingInError(events, file);
  return { format, shipments, inError, products, parties, ignored };
}
