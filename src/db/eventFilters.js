import { sgtinKey } from '../../core/index.js';
import { END } from './sql.js';

// A test, here, is a condition as `[sql, ...params]`.
const joined = (word, tests) => {
  const wanted = tests.filter(Boolean);
  return [
    wanted.map(([sql]) => `(${sql})`).join(` ${word} `),
    ...wanted.flatMap(test => test.slice(1)),
  ];
};

const scanned = (first, last) => [
  'EXISTS (SELECT 1 FROM codes WHERE eventId = events.id AND key BETWEEN ? AND ?)',
  first,
  last,
];

const matches = ({ text, key, gtin }) =>
  joined('OR', [
    ['instr(lower(docNumber), lower(?))', text],
    key && ['instr(parent, ?)', JSON.stringify(key)],
    key
      ? scanned(key, key)
      : gtin && scanned(sgtinKey(gtin, ''), sgtinKey(gtin, END)),
  ]);

/** The Event list's WHERE clause and its values. `key` and `gtin` are what `text` reads as. */
export function whereEvents({ op, status, ...search }) {
  const [tests, ...params] = joined('AND', [
    op && ['op = ?', op],
    status && ['status = ?', status],
    search.text && matches(search),
  ]);
  return [tests && `WHERE ${tests}`, params];
}
