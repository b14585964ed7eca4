import {
  BOOLEAN,
  INTEGER,
  listOf,
  objectOf,
  orNull,
  TEXT,
  TIME,
} from '../../http/schemas.js';

const MAYBE_TEXT = orNull(TEXT);

const integers = (...names) =>
  Object.fromEntries(names.map(name => [name, INTEGER]));

export const DELIVERY_FIELDS = {
  id: TEXT,
  docNumber: TEXT,
  orderNumber: orNull(TEXT),
  sourceGln: TEXT,
  shippedAt: TIME,
  announced: INTEGER,
  outstanding: INTEGER,
};

export const DELIVERY = {
  ...DELIVERY_FIELDS,
  destGln: TEXT,
  writtenOff: INTEGER,
  isVoided: BOOLEAN,
  fileId: MAYBE_TEXT,
};

export const LINE = objectOf({
  gtin: MAYBE_TEXT,
  lot: MAYBE_TEXT,
  expiry: MAYBE_TEXT,
  ...integers(
    'announced',
    'received',
    'outstanding',
    'writtenOff',
    'replaced',
    'elsewhere',
  ),
});

export const CODE = objectOf({
  key: TEXT,
  parentKey: MAYBE_TEXT,
  level: MAYBE_TEXT,
  lot: MAYBE_TEXT,
  expiry: MAYBE_TEXT,
});

const NAMED_CODES = objectOf({ count: INTEGER, keys: listOf(TEXT) });

const ANNOUNCED = objectOf({
  id: TEXT,
  docNumber: TEXT,
  orderNumbers: listOf(TEXT),
  sourceGln: TEXT,
  destGln: TEXT,
  shippedAt: TIME,
  ...integers('codeCount', 'pallets', 'cases', 'items'),
  lots: listOf(
    objectOf({ count: INTEGER }, { gtin: TEXT, lot: TEXT, expiry: TEXT }),
  ),
  repeated: BOOLEAN,
  skipped: NAMED_CODES,
  alreadyReceived: NAMED_CODES,
});

const IGNORED = objectOf({
  reason: TEXT,
  why: TEXT,
  count: INTEGER,
  examples: listOf(objectOf({ line: INTEGER, text: TEXT })),
});

export const FILE = objectOf(
  {
    id: TEXT,
    state: { ...TEXT, enum: ['accepted', 'waiting'] },
    format: { ...TEXT, enum: ['xml', 'json'] },
    size: INTEGER,
    partnerGln: MAYBE_TEXT,
    createdAt: TIME,
    deliveries: listOf(ANNOUNCED),
    inError: {
      ...listOf(objectOf({ id: TEXT, docNumber: TEXT, isVoided: BOOLEAN })),
      description:
        'Earlier deliveries whose shipping this file declares in error',
    },
    ignored: listOf(IGNORED),
  },
  { productsAdded: INTEGER, problem: TEXT },
);
