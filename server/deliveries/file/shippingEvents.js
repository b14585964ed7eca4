import { MAX_DOC_NUMBER_LENGTH } from '../../../core/limits.js';
import { digestOf } from '../../digest.js';
import { glnOf } from './values.js';

const MAX_ORDERS = 100;

const distinct = values => Array.from(new Set(values.filter(Boolean)));

const valuesOf = (list, type) =>
  list.filter(each => !type || each.type === type).map(each => each.value);

const fitted = number => number?.slice(0, MAX_DOC_NUMBER_LENGTH).toWellFormed();

/**
 * What a shipping event says besides its goods. `sourceGlns` has the place
 * first and then the parties. `identity` is the same whenever, and in whichever
 * format, the shipment is sent.
 */
export function headingOf({ time, facts }, sender) {
  const { sources, destinations, documents, readPoint } = facts;
  const sourceGlns = distinct(
    sources.length > 0
      ? ['location', 'owning_party', ''].flatMap(type =>
          valuesOf(sources, type),
        )
      : [glnOf(readPoint), sender],
  );
  // Goods go to the place, whoever is to own them.
  const places = valuesOf(destinations, 'location');
  const destGlns = distinct(
    places.length > 0 ? places : valuesOf(destinations),
  );
  const [despatch] = valuesOf(documents, 'desadv');
  const orders = distinct(valuesOf(documents, 'po'));
  const shippedAt = Math.floor(time);
  return {
    identity: digestOf([
      despatch ?? shippedAt,
      ...[sourceGlns, destGlns, orders].map(list => list.toSorted()),
    ]),
    shippedAt,
    tzOffset: facts.tzOffset ?? '+00:00',
    sourceGlns,
    destGlns,
    // Failing a despatch advice, any number that the driver's papers may show.
    docNumber: fitted(
      facts.docNumber ?? despatch ?? orders[0] ?? documents[0]?.value,
    ),
    orderNumbers: orders.slice(0, MAX_ORDERS).map(fitted),
  };
}

export const listedIn = ({ parent, codes }) =>
  parent === undefined ? codes : codes.concat(parent);

function contentDigestOf(event, { keys }) {
  const listed = listedIn(event).map(code => keys[code]);
  const lowest = listed.reduce((a, b) => (a < b ? a : b), listed[0]);
  return digestOf([Math.floor(event.time), listed.length, lowest]);
}

/** Finds a shipping event again where another file repeats it: by its id, or else by its content. */
export const eventDigestOf = (event, codes) =>
  event.id ? digestOf(event.id) : contentDigestOf(event, codes);

/** By the `identity` of a shipment, the digests of its events that a file declares in error. */
export function shippingInError(events, { codes, sender }) {
  const digests = new Map();
  for (const event of events) {
    if (event.isInError && event.facts.effects.includes('ship')) {
      const { identity } = headingOf(event, sender);
      const known = digests.get(identity) ?? new Set();
      known.add(eventDigestOf(event, codes)).add(contentDigestOf(event, codes));
      digests.set(identity, known);
    }
  }
  return digests;
}
