import {
  hasCheckDigit,
  isGln,
  isSscc,
  keyFromUri,
  MAX_SCAN_LENGTH,
  OPERATIONS,
  readScan,
  siteField,
} from '../../core/index.js';
import { ApiError } from '../errors.js';

const QUOTED_LENGTH = 200;
const LAST_TIME = Date.UTC(9999, 0);

export const malformed = (sentence, keys) =>
  new ApiError(422, 'event_malformed', sentence, keys && { keys });

const quoted = text => `"${text.slice(0, QUOTED_LENGTH).toWellFormed()}"`;

function keyOf(uri) {
  const key = keyFromUri(uri);
  if (!key) {
    throw new ApiError(
      422,
      'code_invalid',
      `${quoted(uri)} is not a valid SGTIN or SSCC.`,
    );
  }
  return key;
}

function timeOf(text, field) {
  const time = Date.parse(text);
  if (!(time >= 0 && time < LAST_TIME)) {
    throw malformed(`${quoted(text)} is not a possible ${field}.`);
  }
  return time;
}

function glnOf(body, field) {
  const gln = body[field];
  if (!gln) {
    throw malformed(`A ${body.op} needs "${field}".`);
  }
  if (!isGln(gln)) {
    throw malformed(`"${field}" ${quoted(gln)} is not a valid GLN.`);
  }
  return gln;
}

function gtinOf(fields, field) {
  const gtin = fields[field] ?? null;
  if (gtin && !hasCheckDigit(gtin)) {
    throw malformed(`"${field}" ${quoted(gtin)} is not a valid GTIN.`);
  }
  return gtin;
}

/** A client that sends only the spec's fields leaves lot and expiry in `raw`. */
function labelFacts(code, key, eventTime) {
  if (code.lot !== undefined || code.expiry !== undefined || !code.raw) {
    return code;
  }
  const reading = readScan(code.raw, { today: new Date(eventTime) });
  return reading.key === key ? reading : code;
}

function readCodes(body, eventTime) {
  const seen = new Set();
  return body.codes.map(code => {
    const key = keyOf(code.code);
    if (seen.size === seen.add(key).size) {
      throw malformed(`${quoted(code.code)} is in the event twice.`, [key]);
    }
    const { lot, expiry } = labelFacts(code, key, eventTime);
    return {
      key,
      raw: code.raw?.slice(0, MAX_SCAN_LENGTH) ?? '',
      level: code.level ?? (isSscc(key) ? 'pallet' : 'item'),
      scannedAt: code.scannedAt
        ? timeOf(code.scannedAt, 'scannedAt')
        : eventTime,
      manual: code.manual ?? false,
      lot: lot ?? null,
      expiry: expiry ?? null,
      contentGtin: gtinOf(code, 'contentGtin'),
      contentCount: code.contentCount ?? null,
    };
  });
}

function readParent(body, eventTime) {
  const { hasParent, packs, unpacks } = OPERATIONS[body.op];
  if (!hasParent) {
    return { parentKey: null, allChildren: false };
  }
  if (!body.parentCode) {
    throw malformed(`"parentCode" is missing: a ${body.op} needs a parent.`);
  }
  return {
    parentKey: keyOf(body.parentCode),
    parent: {
      lot: body.parentLot,
      expiry: body.parentExpiry,
      scannedAt: body.parentScannedAt
        ? timeOf(body.parentScannedAt, 'parentScannedAt')
        : eventTime,
    },
    allChildren: Boolean(unpacks && body.allChildren),
    keepContents: packs ? (body.keepContents ?? null) : null,
  };
}

/** An uploaded body, already of the right shape, as the ledger takes it. */
export function readEvent(body, auth) {
  const { op, docNumber, tzOffset } = body;
  const { counterpart, onlyCounts } = OPERATIONS[op];
  const claimedTime = timeOf(body.eventTime, 'eventTime');
  return {
    id: body.id.toLowerCase(),
    op,
    docNumber,
    tzOffset,
    claimedTime,
    createdAt: timeOf(body.createdAt ?? body.eventTime, 'createdAt'),
    deviceId: auth.deviceId,
    siteGln: body[siteField(op)] ? glnOf(body, siteField(op)) : auth.siteGln,
    counterpartGln: counterpart ? glnOf(body, counterpart) : null,
    reason: body.reason || null,
    ...readParent(body, claimedTime),
    codes: readCodes(body, claimedTime),
    userId: body.userId,
    uploadedBy: auth.userId,
    docNumberDrawn: body.docNumberDrawn,
    movesAtConfirm: Boolean(body.movesAtConfirm),
    orderNumber: body.orderNumber || null,
    pickListId: body.pickListId ?? null,
    closesList: Boolean(body.closesList),
    deliveryId: body.deliveryId ?? null,
    resent: body.resent,
    ...(onlyCounts && {
      report: body.report,
      countId: (body.countId ?? body.id).toLowerCase(),
      countGtin: gtinOf(body, 'countGtin'),
    }),
  };
}
