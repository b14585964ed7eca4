import { RULES } from './identifiers.js';
import { percentDecode } from './percent.js';
import { readingOf } from './reading.js';
import { refusal } from './refusal.js';

const LINK = /^https?:\/\/[^\s/?#]+\/([^?#]*)(?:\?([^#]*))?/i;
const QUERY_DELIMITER = /&|;(?=\w+=)/;

/** The path ends with a primary key and its qualifiers, after any stem. */
function pathAis(segments) {
  const ais = [];
  for (let at = segments.length - 2; /^\d{2,4}$/.test(segments[at]); at -= 2) {
    ais.unshift([segments[at], percentDecode(segments[at + 1])]);
    if (RULES.get(segments[at])?.linkQualifiers) {
      return ais;
    }
  }
  return undefined;
}

/** Parameters that are not numbers, such as linkType, are not GS1 data. */
const queryAis = query =>
  query
    .split(QUERY_DELIMITER)
    .map(parameter => /^(\d+)=([^]*)$/.exec(parameter))
    .filter(Boolean)
    .map(([, ai, value]) => [ai, percentDecode(value.replace(/\+/g, ' '))]);

function followsOrder(qualifiers, order) {
  const places = qualifiers.map(([ai]) => order.indexOf(ai));
  return places.every((place, at) => place > (places[at - 1] ?? -1));
}

function misplaced([[primary], ...qualifiers], attributes) {
  const isOrdered = RULES.get(primary).linkQualifiers.some(order =>
    followsOrder(qualifiers, order),
  );
  return qualifiers.length > 0 && !isOrdered
    ? qualifiers[qualifiers.length - 1]
    : attributes.find(([ai]) => !RULES.get(ai).linkAttribute);
}

/** A GS1 Digital Link URL on any domain. */
export function readDigitalLink(text, today) {
  const [, path = '', query] = LINK.exec(text) ?? [];
  const inPath =
    pathAis(path.replace(/\/$/, '').split('/')) ?? pathAis(path.split('/'));
  if (!inPath) {
    return refusal('not_gs1');
  }
  const inQuery = query ? queryAis(query) : [];
  const reading = readingOf([...inPath, ...inQuery], today);
  const wrong = reading.ok && misplaced(inPath, inQuery);
  return wrong ? refusal('bad_pair', wrong[0]) : reading;
}
