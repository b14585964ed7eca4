import { Tokenizer, TokenParser, TokenType } from '@streamparser/json';
import { ApiError } from '../../errors.js';
import { shortened } from '../../input/quoted.js';
import { brokenFile, pastLimit } from './faults.js';
import { MAX_FILE_DEPTH } from './limits.js';
import { nameIn, undeclaredNamespace } from './names.js';

const WRAPPERS = new Set([
  ...['epcisHeader', 'epcisMasterData', 'vocabularyList'],
  ...['epcisBody', 'queryResults', 'resultsBody', 'ilmd'],
]);

// An array's items get the name of the element that XML repeats.
const XML_NAMES = new Map([
  ['eventList', 'event'],
  ['isA', 'type'],
  ['epcList', 'epc'],
  ['childEPCs', 'epc'],
  ['outputEPCList', 'epc'],
  ['quantityList', 'quantityElement'],
  ['childQuantityList', 'quantityElement'],
  ['sourceList', 'source'],
  ['destinationList', 'destination'],
  ['bizTransactionList', 'bizTransaction'],
  ['vocabularyElementList', 'VocabularyElement'],
  ['attributes', 'attribute'],
]);

const MAX_PREFIXES = 100;

/** A lot that is written as a number keeps all its digits. */
class TextTokenizer extends Tokenizer {
  parseNumber(text) {
    return text;
  }
}

/** Feeds EPCIS 2.0 JSON to an Outline: `{ write(text), end(), line() }`. */
export function jsonParser(outline, linesBefore) {
  const tokenizer = new TextTokenizer();
  // It checks the grammar, and keeps no values.
  const grammar = new TokenParser({ paths: [], keepStack: false });
  const namespaces = new Map();
  // The open objects and arrays. `key` and `name` are those of the next value.
  const levels = [];
  let line = linesBefore + 1;
  let hasBody = false;

  function nameOf(key) {
    const [, prefix, local] = /^(.*)[:/#](\w+)$/.exec(shortened(key)) ?? [];
    return prefix
      ? nameIn(namespaces.get(prefix) ?? undeclaredNamespace(prefix), local)
      : (XML_NAMES.get(key) ?? key);
  }

  function enter(isObject) {
    if (levels.length === MAX_FILE_DEPTH) {
      throw pastLimit(`${MAX_FILE_DEPTH} levels of depth`, line);
    }
    const { key, name } = levels.at(-1) ?? {};
    const isOpened = isObject && levels.length > 0 && !WRAPPERS.has(name);
    if (isOpened) {
      outline.open(name);
    }
    hasBody ||= name === 'epcisBody';
    levels.push({
      isObject,
      isOpened,
      isContext: isObject && key === '@context',
      awaitsKey: isObject,
      key,
      name,
    });
  }

  function readToken({ token, value }) {
    const level = levels.at(-1);
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
      enter(token === TokenType.LEFT_BRACE);
    } else if (
      token === TokenType.RIGHT_BRACE ||
      token === TokenType.RIGHT_BRACKET
    ) {
      if (levels.pop().isOpened) {
        outline.close('');
      }
    } else if (token === TokenType.COMMA) {
      level.awaitsKey = level.isObject;
    } else if (level.awaitsKey) {
      level.awaitsKey = false;
      level.key = value;
      level.name = nameOf(value);
    } else if (token === TokenType.STRING || token === TokenType.NUMBER) {
      if (level.isContext && namespaces.size < MAX_PREFIXES) {
        namespaces.set(level.key, value);
      }
      outline.add(level.name, value);
    }
  }

  const notJson = cause =>
    brokenFile(`The JSON is not valid (${shortened(cause)}).`, line);

  tokenizer.onToken = token => {
    try {
      grammar.write(token);
    } catch {
      throw notJson(`unexpected ${JSON.stringify(token.value)}`);
    }
    readToken(token);
  };
  tokenizer.onError = error => {
    const found = /^Unexpected ("[^]")/.exec(error.message)?.[1];
    throw error instanceof ApiError || !found
      ? error
      : notJson(`unexpected ${JSON.stringify(found[1])}`);
  };

  return {
    line: () => line,
    // A line at a time, since the tokenizer does not count them.
    write(text) {
      const bytes = Buffer.from(text);
      for (let start = 0; start < bytes.length;) {
        const end = bytes.indexOf(10, start) + 1;
        tokenizer.write(bytes.subarray(start, end || bytes.length));
        line += end ? 1 : 0;
        start = end || bytes.length;
      }
    },
    end() {
      if (levels.length > 0) {
        throw brokenFile('The file is cut short.', line);
      }
      try {
        tokenizer.end();
      } catch {
        throw notJson('text follows its end');
      }
      if (!hasBody) {
        throw brokenFile('This is not an EPCIS document: it has no epcisBody.');
      }
    },
  };
}
