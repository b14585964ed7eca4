import {
  MAX_CODES_PER_EVENT,
  MAX_DOC_NUMBER_LENGTH,
  MAX_REASON_LENGTH,
  OPERATION_NAMES,
} from '../../core/index.js';
import {
  BOOLEAN,
  listOf,
  objectOf,
  TEXT,
  textUpTo,
  TIME,
} from '../http/schemas.js';
import { CURSOR } from './pull.js';

const orNull = schema => ({ ...schema, type: [schema.type, 'null'] });
const matching = pattern => ({ ...TEXT, pattern: pattern.source });
const bounded = items => ({ ...listOf(items), maxItems: MAX_CODES_PER_EVENT });

const COUNT = { type: 'integer', minimum: 0 };

const URI = {
  ...TEXT,
  description: 'An SGTIN or SSCC: EPC URN or Digital Link',
};
const KEY = matching(/^(00\d{18}|01\d{14}21[!-z]{1,20})$/);
const LOT = orNull(matching(/^[!-z]{1,20}$/));
const DAY = orNull({ ...TEXT, format: 'date' });
const GTIN = orNull(matching(/^\d{14}$/));
const ID = orNull(textUpTo(64));
const INSTANT = { ...TEXT, description: 'An ISO 8601 instant' };
const FLAGS = listOf(
  objectOf({ flag: TEXT, count: COUNT, keys: listOf(TEXT) }),
);

const saying = description => ({ ...orNull(BOOLEAN), description });

const SCANNED_CODE = objectOf(
  { code: URI },
  {
    raw: orNull({ ...TEXT, description: 'The text that was read' }),
    level: { enum: ['item', 'case', 'pallet'] },
    scannedAt: INSTANT,
    manual: BOOLEAN,
    lot: { ...LOT, description: 'Read from `raw` when absent' },
    expiry: DAY,
    contentGtin: { ...GTIN, description: "AI 02 of a pallet's label" },
    contentCount: orNull({
      ...COUNT,
      maximum: 99999999,
      description: 'Its AI 37',
    }),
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
    userId: ID,
    sourceGln: orNull(TEXT),
    destGln: orNull(TEXT),
    parentCode: orNull(URI),
    parentLot: LOT,
    parentExpiry: DAY,
    parentScannedAt: orNull(INSTANT),
    allChildren: orNull(BOOLEAN),
    keepContents: saying(
      'A parent that was elsewhere still holds its contents. Null if none were shown',
    ),
    docNumberDrawn: saying(
      'The number came from the pattern. When absent, whether it fits the pattern',
    ),
    movesAtConfirm: saying(
      'Every step is at eventTime, whatever the scan times',
    ),
    orderNumber: orNull({ ...TEXT, maxLength: MAX_DOC_NUMBER_LENGTH }),
    reason: orNull({ ...TEXT, maxLength: MAX_REASON_LENGTH }),
    pickListId: ID,
    closesList: saying('What is left of the list will not be picked'),
    deliveryId: ID,
    countId: ID,
    countGtin: GTIN,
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
  flags: FLAGS,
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
      {
        gtin: TEXT,
        parentCode: URI,
        level: TEXT,
        lot: TEXT,
        expiry: TEXT,
        inbound: BOOLEAN,
        deliveryId: TEXT,
        contentsKnown: BOOLEAN,
        contentGtin: TEXT,
        contentCount: COUNT,
        removed: BOOLEAN,
      },
    ),
  ),
  events: listOf(
    objectOf(
      { id: TEXT, flags: FLAGS },
      { voided: objectOf({ by: TEXT, reason: TEXT, at: TIME }) },
    ),
  ),
  cursor: TEXT,
  more: BOOLEAN,
  version: COUNT,
  serverTime: TIME,
});
