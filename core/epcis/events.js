import { v5 as nameBasedUuid } from 'uuid';
import { epcUri, glnUri } from '../gs1/index.js';
import { OPERATIONS, routeOf } from '../operations.js';

// Partners hold ids made from this, so it must never change.
const NAMESPACE = '8f1d6c0e-5b0b-4a57-9f3e-2d7c41a9b6e4';

/** The same UUID for the same name, on any server. */
export const uuidFor = name => nameBasedUuid(name, NAMESPACE);

const isoTime = ms => new Date(ms).toISOString();

// encodeURIComponent throws on half of a surrogate pair.
const percentEncode = text =>
  encodeURIComponent(text.replace(/[\ud800-\udfff]/gu, '\ufffd'));

const { aggregation, disaggregation } = OPERATIONS;

/** For each kind of record but an operation's own. */
const IMPLIED_TERMS = {
  packing: aggregation.epcis,
  unpacking: disaggregation.epcis,
  emptying: {
    ...disaggregation.epcis,
    disposition: undefined,
    staysHere: false,
  },
  presence: { ...aggregation.epcis, type: 'ObjectEvent', action: 'OBSERVE' },
};

/** An id made from what a record says, and not yet used for its event. */
export function unusedIdOf(eventId, digest, usedIds, attempt = 0) {
  const id = uuidFor(`${eventId}/${digest}/${attempt}`);
  return usedIds.has(id)
    ? unusedIdOf(eventId, digest, usedIds, attempt + 1)
    : id;
}

/** An id for a record that no other record of its event has had. */
export function recordIdOf(eventId, { kind, parentKey, digest }, usedIds) {
  const id = kind === 'own' ? eventId : uuidFor(`${eventId}/${parentKey}`);
  return usedIds.has(id) ? unusedIdOf(eventId, digest, usedIds) : id;
}

const transaction = (type, gln, number) => ({
  type,
  bizTransaction: `urn:epcglobal:cbv:bt:${gln}:${percentEncode(number)}`,
});

/** Two phones can draw the same number, so a drawn one gets a suffix. */
export const publishedNumberOf = ({ id, docNumber, docNumberDrawn }) =>
  docNumberDrawn ? `${docNumber}-${uuidFor(id).slice(0, 8)}` : docNumber;

/** The documents and the route of an event that has a counterpart. */
export function transferOf(event, prefixes) {
  const { op, siteGln, orderNumber } = event;
  const { sourceGln, destGln } = routeOf(event);
  const { documentType } = OPERATIONS[op].epcis;
  return {
    bizTransactionList: [
      transaction(documentType, siteGln, publishedNumberOf(event)),
      // An order is numbered by whoever gets the goods.
      ...(orderNumber ? [transaction('po', destGln, orderNumber)] : []),
    ],
    sourceList: [{ type: 'location', source: glnUri(sourceGln, prefixes) }],
    destinationList: [
      { type: 'location', destination: glnUri(destGln, prefixes) },
    ],
  };
}

function scanOf({ key, scannedAt, manual, lot, expiry }, prefixes) {
  return {
    'sct:epc': epcUri(key, prefixes),
    'sct:scannedAt': isoTime(scannedAt),
    'sct:manual': Boolean(manual),
    'sct:lot': lot ?? undefined,
    'sct:expiry': expiry ?? undefined,
  };
}

function ownFieldsOf(event, { id, scans }, prefixes) {
  return {
    ...(OPERATIONS[event.op].counterpart && transferOf(event, prefixes)),
    'sct:docNumber': event.docNumber,
    ...(event.reason && { 'sct:reason': event.reason }),
    ...(id !== event.id && { 'sct:partOf': `urn:uuid:${event.id}` }),
    'sct:scans': scans.map(code => scanOf(code, prefixes)),
  };
}

/** What, when, where and why: the part that every EPCIS event has. */
export function basicsOf(terms, record, prefixes) {
  const { id, time, tzOffset, recordTime, siteGln, parentKey, keys } = record;
  const here = siteGln ? { id: glnUri(siteGln, prefixes) } : undefined;
  const epcs = keys.map(key => epcUri(key, prefixes));
  return {
    type: terms.type,
    eventID: `urn:uuid:${id}`,
    eventTime: isoTime(time),
    eventTimeZoneOffset: tzOffset,
    recordTime: recordTime && isoTime(recordTime),
    ...(terms.type === 'AggregationEvent'
      ? { parentID: epcUri(parentKey, prefixes), childEPCs: epcs }
      : { epcList: epcs }),
    action: terms.action,
    bizStep: terms.bizStep,
    ...(terms.disposition && { disposition: terms.disposition }),
    readPoint: here,
    ...(terms.staysHere && { bizLocation: here }),
  };
}

/** One of an event's records, with its `id` and `recordTime`, as an EPCIS 2.0 event. */
export function epcisEventOf(event, record, prefixes) {
  const { kind, contentsStayAt } = record;
  const { op, siteGln, tzOffset } = event;
  const terms = IMPLIED_TERMS[kind] ?? OPERATIONS[op].epcis;
  return {
    ...basicsOf(terms, { ...record, siteGln, tzOffset }, prefixes),
    ...(contentsStayAt && {
      disposition: disaggregation.epcis.disposition,
      bizLocation: { id: glnUri(contentsStayAt, prefixes) },
    }),
    ...(kind === 'own'
      ? ownFieldsOf(event, record, prefixes)
      : { 'sct:impliedBy': `urn:uuid:${event.id}` }),
  };
}

/** An EPCIS event once more, with the word that it is untrue. */
export const declaredInError = (epcisEvent, recordTime, correctiveIds) => ({
  ...epcisEvent,
  recordTime: isoTime(recordTime),
  errorDeclaration: {
    declarationTime: isoTime(recordTime),
    ...(correctiveIds.length > 0
      ? {
          reason: 'incorrect_data',
          correctiveEventIDs: correctiveIds.map(id => `urn:uuid:${id}`),
        }
      : { reason: 'did_not_occur' }),
  },
});
