import { brokenFile, pastLimit } from './faults.js';
import { MAX_EVENT_BYTES } from './limits.js';

const CODE_NAMES = new Set(['epc', 'parentID', 'sct:epc']);

const NAMES = new Set([
  ...CODE_NAMES,
  ...['Sender', 'Identifier', 'sender', 'VocabularyElement', 'attribute'],
  ...['event', 'type', 'id', 'eventID', 'errorDeclaration'],
  ...['eventTime', 'eventTimeZoneOffset', 'action', 'bizStep', 'disposition'],
  ...['readPoint', 'bizLocation', 'source', 'destination', 'bizTransaction'],
  ...['quantityElement', 'epcClass', 'lotNumber', 'itemExpirationDate'],
  ...['sct:docNumber', 'sct:lots', 'sct:scans', 'sct:lot', 'sct:expiry'],
]);

// About what a value costs in memory beyond its text.
const VALUE_BYTES = 100;

/** A parser's strings are slices, each of which would keep a whole chunk alive. */
export const copied = text => Buffer.from(text).toString();

/**
 * Gathers what either format's parser finds into one shape. A node maps each
 * name to a list of values: texts, nodes, or the numbers of codes. Other names
 * are passed over with all that is inside them.
 *
 * `handlers` take the nodes at the top of the document, by name, one at a time.
 */
export class Outline {
  constructor({ codes, handlers, line }) {
    this.codes = codes;
    this.handlers = handlers;
    this.line = line;
    this.levels = [];
    this.passedOver = 0;
    this.bytes = 0;
    // Shows that the parser is getting somewhere.
    this.count = 0;
  }

  open(name) {
    const isTop = this.levels.length === 0;
    this.count += 1;
    if (this.passedOver > 0 || !(isTop ? this.handlers : NAMES).has(name)) {
      this.passedOver += 1;
    } else {
      this.levels.push({ name, node: undefined, line: this.line() });
    }
  }

  add(name, text) {
    this.open(name);
    this.close(text);
  }

  close(content) {
    if (this.passedOver > 0) {
      this.passedOver -= 1;
      return;
    }
    const { name, node, line } = this.levels.pop();
    const text = content.trim();
    const holder = this.levels.at(-1);
    if (CODE_NAMES.has(name)) {
      if (text) {
        append(holder, name, this.codes.numberOf(text, line));
      }
      return;
    }
    const value = this.kept(text, line);
    if (node && value) {
      node[name] = [value];
    }
    if (holder) {
      append(holder, name, node ?? value);
    } else {
      this.bytes = 0;
      this.handlers.get(name)(node ?? { [name]: [value] }, line);
    }
  }

  kept(text, line) {
    this.bytes += VALUE_BYTES + text.length;
    if (this.bytes > MAX_EVENT_BYTES) {
      throw pastLimit('64 MiB of details in one event', line);
    }
    if (text.includes('\0')) {
      throw brokenFile('Text cannot contain a NUL character.', line);
    }
    return text && copied(text);
  }
}

function append(level, name, value) {
  ((level.node ??= {})[name] ??= []).push(value);
}

/** A node's first text of that name, also where it has attributes. */
export function textIn(node, name) {
  const value = node?.[name]?.[0];
  return (typeof value === 'object' ? textIn(value, name) : value) || undefined;
}

/** A node's values of that name, each as a node. */
export const nodesIn = (node, name) =>
  node[name]?.map(value =>
    typeof value === 'object' ? value : { [name]: [value] },
  ) ?? [];
