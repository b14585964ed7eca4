import { replaceRows, statementsIn } from './sql.js';

// Events, their codes and their findings, to and from rows.

const JSON_FIELDS = [
  'parent',
  'allChildren',
  'pickLines',
  'config',
  'flags',
  'report',
  'errorKeys',
  'keepContents',
  'docNumberDrawn',
  'movesAtConfirm',
  'closesList',
  'totals',
  'voided',
  'draftState',
];

export const CODE_FIELDS = [
  'seq',
  'id',
  'key',
  'raw',
  'level',
  'lot',
  'expiry',
  'scannedAt',
  'manual',
  'ticked',
  'contentGtin',
  'contentCount',
];

const CODE_BOOLEANS = ['manual', 'ticked'];

// iOS can bind '' as NULL, which the column of document numbers does not take.
const BLANK = ' ';

function toValue([name, value = null]) {
  if (JSON_FIELDS.includes(name)) {
    return JSON.stringify(value);
  }
  if (value === '') {
    return name === 'docNumber' ? BLANK : null;
  }
  return value;
}

const toValues = fields => Object.entries(fields).map(toValue);

export function toEvent({ count, ...row }) {
  for (const name of JSON_FIELDS) {
    row[name] = JSON.parse(row[name]);
  }
  return {
    ...row,
    docNumber: row.docNumber.trim(),
    codeCount: count,
    parentKey: row.parent?.key ?? null,
  };
}

export function toCode(row) {
  CODE_BOOLEANS.forEach(name => (row[name] = row[name] === 1));
  return row;
}

export const insertEvent = event =>
  replaceRows('events', Object.keys(event), [toValues(event)]);

export const updateEvent = (id, fields) => [
  `UPDATE events SET ${Object.keys(fields).join(' = ?, ')} = ? WHERE id = ?`,
  [...toValues(fields), id],
];

export const insertCodes = (id, codes) =>
  replaceRows(
    'codes',
    ['eventId', ...CODE_FIELDS],
    codes.map(code => [
      id,
      ...CODE_FIELDS.map(name =>
        CODE_BOOLEANS.includes(name)
          ? Number(Boolean(code[name]))
          : (code[name] ?? null),
      ),
    ]),
  );

export const insertFindings = (id, { missing, extra }) =>
  replaceRows(
    'findings',
    ['eventId', 'kind', 'key'],
    missing
      .map(key => [id, 'missing', key])
      .concat(extra.map(key => [id, 'extra', key])),
  );

/** Only a count's latest event keeps its list of missing codes. */
export const deleteMissing = ids =>
  statementsIn(`DELETE FROM findings WHERE kind = 'missing' AND eventId`, ids);
