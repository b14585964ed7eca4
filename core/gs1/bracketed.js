import { GS } from './elementString.js';
import { RULES } from './identifiers.js';
import { partsOf } from './keys.js';
import { readingOf } from './reading.js';
import { refusal } from './refusal.js';

const BRACKETED_AI = /\((\d{2,4})\)/g;
const SURPLUS_SEPARATORS = new RegExp(`${GS}+(?=\\(\\d{2,4}\\)|$)`, 'g');

/**
 * Text as printed under a barcode. Brackets are legal in a text value, so
 * there only a real AI starts a new one, and `\(` never does.
 */
export function readBracketed(text, today) {
  const pieces = text.replace(SURPLUS_SEPARATORS, '').split(BRACKETED_AI);
  if (pieces[0] !== '') {
    return refusal('not_gs1');
  }
  const ais = [];
  for (let at = 1; at < pieces.length; at += 2) {
    const ai = pieces[at];
    const open = ais[ais.length - 1];
    const continues =
      open &&
      (open[1].endsWith('\\') ||
        (!RULES.has(ai) && RULES.get(open[0])?.isText));
    if (continues) {
      open[1] += `(${ai})${pieces[at + 1]}`;
    } else {
      ais.push([ai, pieces[at + 1]]);
    }
  }
  return readingOf(
    ais.map(([ai, value]) => [ai, value.replace(/\\\(/g, '(')]),
    today,
  );
}

const escapeAis = serial =>
  serial.replace(BRACKETED_AI, (text, ai) =>
    RULES.has(ai) ? `\\${text}` : text,
  );

/** A key as people read it. Typed back in, it gives the same key. */
export function labelOf(key) {
  const { sscc, gtin, serial } = partsOf(key);
  return sscc ? `(00)${sscc}` : `(01)${gtin}(21)${escapeAis(serial)}`;
}
