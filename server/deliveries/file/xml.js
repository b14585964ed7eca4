import { SaxesParser } from 'saxes';
import { shortened } from '../../input/quoted.js';
import { brokenFile, pastLimit } from './faults.js';
import { MAX_FILE_DEPTH, MAX_TOKEN_LENGTH } from './limits.js';
import { nameIn, undeclaredNamespace } from './names.js';

const ROOTS = ['EPCISDocument', 'EPCISQueryDocument'];

// These only group other elements, whose own names say all.
const WRAPPERS = new Set([
  ...['EPCISHeader', 'StandardBusinessDocumentHeader', 'EPCISMasterData'],
  ...['masterData', 'VocabularyList', 'Vocabulary', 'VocabularyElementList'],
  ...['EPCISBody', 'QueryResults', 'resultsBody', 'EventList'],
  ...['extension', 'baseExtension', 'ilmd'],
  ...['epcList', 'childEPCs', 'outputEPCList'],
  ...['quantityList', 'childQuantityList'],
  ...['sourceList', 'destinationList', 'bizTransactionList'],
]);

// What JSON writes as an object, such as `{ type, source }`.
const ATTRIBUTE_OF = new Map([
  ['source', 'type'],
  ['destination', 'type'],
  ['bizTransaction', 'type'],
  ['attribute', 'id'],
  ['VocabularyElement', 'id'],
]);

/** Feeds EPCIS 1.2 or 2.0 XML to an Outline: `{ write(text), end(), line() }`. */
export function xmlParser(outline, linesBefore) {
  const parser = new SaxesParser({
    xmlns: true,
    resolvePrefix: prefix => prefix && undeclaredNamespace(prefix),
  });
  const line = () => linesBefore + parser.line;
  // For each open element, whether the outline was told of it.
  const opened = [];
  let text = '';

  function open({ uri, local, attributes }) {
    const name = nameIn(uri, local);
    if (WRAPPERS.has(name)) {
      return false;
    }
    if (name?.endsWith('Event')) {
      outline.open('event');
      outline.add('type', name);
      return true;
    }
    outline.open(name);
    const attribute = ATTRIBUTE_OF.get(name);
    if (attribute && attributes[attribute]) {
      outline.add(attribute, attributes[attribute].value);
    }
    return true;
  }

  function addText(more) {
    text += more;
    if (text.length > MAX_TOKEN_LENGTH) {
      throw pastLimit('1 MiB in one value', line());
    }
  }

  parser.on('doctype', () => {
    throw brokenFile('The file has a DOCTYPE, which is not accepted.', line());
  });
  parser.on('opentag', tag => {
    if (opened.length === 0 && !ROOTS.includes(tag.local)) {
      throw brokenFile(
        `This is not an EPCIS document: it starts with <${shortened(tag.name)}>.`,
        line(),
      );
    }
    if (opened.length === MAX_FILE_DEPTH) {
      throw pastLimit(`${MAX_FILE_DEPTH} levels of depth`, line());
    }
    opened.push(opened.length > 0 && open(tag));
    text = '';
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => {
    if (opened.pop()) {
      outline.close(text);
    }
    text = '';
  });
  parser.on('error', ({ message }) => {
    const cause = shortened(message.replace(/^\d+:\d+: |\.$/g, ''));
    throw brokenFile(`The XML is not well formed (${cause}).`, line());
  });

  return {
    line,
    write: chunk => parser.write(chunk),
    end() {
      if (opened.length > 0) {
        throw brokenFile('The file is cut short.', line());
      }
      parser.close();
    },
  };
}
