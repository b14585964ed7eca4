import { v5 as nameBasedUuid } from 'uuid';
import { epcUri, glnUri } from '../gs1/index.js';
import { OPERATIONS, routeOf } from '../operations.js';

/** How long before its cause an implied unpacking is dated. */
export const UNPACKING_LEAD_MS = 1;

// Partners hold ids made from this, so it must never change.
const UNPACKING_IDS = '8f1d6c0e-5b0b-4a57-9f3e-2d7c41a9b6e4';

const isoTime = ms => new Date(ms).toISOString();

// encodeURIComponent throws on half of a surrogate pair.
const percentEncode = text =>
  encodeURIComponent(text.replace(/[\ud800-\udfff]/gu, '\ufffd'));

/** What, when, where and why: the part that every event has. */
function eventOf(record, prefixes, { id, time, terms, parentKey, keys }) {
  const here = { id: glnUri(record.siteGln, prefixes) };
  const epcs = keys.map(key => epcUri(key, prefixes));
  return {
    type: terms.type,
    eventID: `urn:uuid:${id}`,
    eventTime: isoTime(time),
    eventTimeZoneOffset: record.tzOffset,
    recordTime: isoTime(record.recordTime),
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

function unpackingOf(record, prefixes, { parentKey, keys }) {
  const { epcis } = OPERATIONS.disaggregation;
  // A container that is packed anew loses contents that nobody saw here.
  const wereSeen = parentKey !== record.parentKey;
  return {
    ...eventOf(record, prefixes, {
      id: nameBasedUuid(`${record.id}/${parentKey}`, UNPACKING_IDS),
      time: record.eventTime - UNPACKING_LEAD_MS,
      terms: wereSeen
        ? epcis
        : { ...epcis, disposition: undefined, staysHere: false },
      parentKey,
      keys,
    }),
    'sct:impliedBy': `urn:uuid:${record.id}`,
  };
}

function listedKeys({ op, effect }, codes) {
  const keys = codes.map(code => code.key);
  switch (OPERATIONS[op].effect) {
    case 'destroy':
      return keys.concat(effect.contents);
    case 'count':
      return keys;
    default: {
      const nested = new Set(effect.nested);
      return keys.filter(key => !nested.has(key));
    }
  }
}

function transferOf(record, prefixes) {
  const { sourceGln, destGln } = routeOf(record);
  const number = percentEncode(record.docNumber);
  return {
    bizTransactionList: [
      {
        type: OPERATIONS[record.op].epcis.documentType,
        bizTransaction: `urn:epcglobal:cbv:bt:${record.siteGln}:${number}`,
      },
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
    ...(lot && { 'sct:lot': lot }),
    ...(expiry && { 'sct:expiry': expiry }),
  };
}

/** Undefined for a record that had no effect. */
function ownEventOf(record, prefixes) {
  const { id, op, parentKey, allChildren, reason } = record;
  const { epcis: terms, counterpart } = OPERATIONS[op];
  const skipped = new Set(record.effect.skipped);
  const codes = record.codes.filter(code => !skipped.has(code.key));
  // To EPCIS an empty list of children means all of them.
  const keys = allChildren ? [] : listedKeys(record, codes);
  if (skipped.has(parentKey) || (keys.length === 0 && !allChildren)) {
    return undefined;
  }
  const time = record.eventTime;
  return {
    ...eventOf(record, prefixes, { id, time, terms, parentKey, keys }),
    ...(counterpart && transferOf(record, prefixes)),
    'sct:docNumber': record.docNumber,
    ...(reason && { 'sct:reason': reason }),
    'sct:scans': codes.map(code => scanOf(code, prefixes)),
  };
}

/**
 * The EPCIS 2.0 events of one accepted event: an unpacking for each container
 * that codes left on the way, in order of eventID, and then its own.
 */
export function epcisEventsOf(record, prefixes) {
  const unpackings = record.effect.unpacked
    .filter(({ keys }) => keys.length > 0)
    .map(left => unpackingOf(record, prefixes, left))
    .sort((a, b) => (a.eventID < b.eventID ? -1 : 1));
  const own = ownEventOf(record, prefixes);
  return own ? [...unpackings, own] : unpackings;
}

export const isImplied = event => 'sct:impliedBy' in event;
