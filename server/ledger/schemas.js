import {
  MAX_CODES_PER_EVENT,
  MAX_DOC_NUMBER_LENGTH,
  MAX_REASON_LENGTH,
  OPERATION_NAMES,
} from '../../core/index.js';
import { listOf, objectOf, TEXT, textUpTo, TIME } from '../http/schemas.js';
import { CURSOR } from './changes.js';

const orNull = schema => ({ ...schema, type: [schema.type, 'null'] });
const matching = pattern => ({ ...TEXT, pattern: pattern.source });
const bounded = items => ({ ...listOf(items), maxItems: MAX_CODES_PER_EVENT });

const COUNT = { type: 'integer', minimum: 0 };
const BOOLEAN = { type: 'boolean' };
const URI = {
  ...TEXT,
  description: 'An SGTIN or SSCC: EPC URN or Digital Link',
};
const KEY = matching(/^(00\d{18}|01\d{14}21[!-z]{1,20})$/);
const LOT = orNull(matching(/^[!-z]{1,20}$/));
const DAY = orNull(matching(/^\d{4}-\d\d-\d\d$/));

const SCANNED_CODE = objectOf(
  { code: URI },
  {
    raw: orNull({ ...TEXT, description: 'The text that was read' }),
    level: { enum: ['item', 'case', 'pallet'] },
    scannedAt: { ...TEXT, description: 'An ISO 8601 instant' },
    manual: BOOLEAN,
    lot: { ...LOT, description: 'Read from `raw` when absent' },
    expiry: DAY,
  },
);

const REPORT = objectOf({
  expected: COUNT,
  missingCount: COUNT,
  extraCount: COUNT,
  missing: bounded(KEY),
  extra: bounded(KEY),
});

export const EVENT = objectOf(
  {
    id: matching(/^[\da-fA-F]{8}(-[\da-fA-F]{4}){3}-[\da-fA-F]{12}$/),
    op: { ...TEXT, enum: OPERATION_NAMES },
    docNumber: textUpTo(MAX_DOC_NUMBER_LENGTH),
    eventTime: TIME,
    tzOffset: matching(/^[+-]((0\d|1[0-3]):[0-5]\d|14:00)$/),
    codes: bounded(SCANNED_CODE),
  },
  {
    userId: orNull(textUpTo(64)),
    sourceGln: orNull(TEXT),
    destGln: orNull(TEXT),
    parentCode: orNull(URI),
    parentLot: LOT,
    parentExpiry: DAY,
    allChildren: orNull(BOOLEAN),
    reason: orNull({ ...TEXT, maxLength: MAX_REASON_LENGTH }),
    pickListId: orNull(textUpTo(64)),
    createdAt: TIME,
    report: orNull(REPORT),
    resent: {
      ...BOOLEAN,
      description: 'It was acknowledged before the server was restored',
    },
  },
);

export const EVENT_REPLY = objectOf({
  id: TEXT,
  status: { ...TEXT, enum: ['synced'] },
  version: COUNT,
  eventTime: TIME,
  flags: listOf(objectOf({ flag: TEXT, count: COUNT, keys: listOf(TEXT) })),
});

export const STOCK_QUERY = objectOf(
  {},
  { locationId: TEXT, cursor: matching(new RegExp(`^$|${CURSOR.source}`)) },
);

export const STOCK_PAGE = objectOf({
  entries: listOf(
    objectOf(
      {
        locationId: TEXT,
        code: URI,
        state: { ...TEXT, enum: ['inStock', 'shipped', 'destroyed'] },
        updatedAt: TIME,
      },
      { gtin: TEXT, parentCode: URI, level: TEXT, lot: TEXT, expiry: TEXT },
    ),
  ),
  cursor: TEXT,
  more: BOOLEAN,
  version: COUNT,
  serverTime: TIME,
});
