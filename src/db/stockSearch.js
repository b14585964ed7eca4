import { END, marks } from './sql.js';
import { IS_CHANGED_HERE, STATES } from './stockRows.js';

// A search is `{ from, order, params }`: SQL that finds rows `s` by one index,
// and that index's order.

/** The index `stockByEnding` holds this many of a key's last characters. */
const ENDING = 3;

const SERIAL_STARTS_AT = 19;

export const inStates = (table, state) =>
  `${table}.state IN (${STATES.filter(name => !state || name === state).map(name => `'${name}'`)})`;

const between = (column, bound) =>
  `${column} COLLATE NOCASE >= ${bound} AND ${column} COLLATE NOCASE < ${bound}`;

export const startingWith = (column, prefix, state) => ({
  from: `FROM stock s WHERE ${inStates('s', state)} AND ${column} IS NOT NULL
    AND ${between(column, '?')}`,
  order: `s.state, ${column} COLLATE NOCASE`,
  params: [prefix, prefix + END],
});

// A serial follows its GTIN in the key, so each product is one range.
const serialStartingWith = (prefix, state) => ({
  from: `FROM stockTotals t CROSS JOIN stock s ON s.state = t.state
    AND ${between('s.key', `'01' || t.gtin || '21' || ?`)} WHERE ${inStates('t', state)}`,
  order: 't.state, t.gtin, s.key COLLATE NOCASE',
  params: [prefix, prefix + END],
});

/** A text in every mix of upper and lower case. */
const caseVariants = text =>
  Array.from(text).reduce(
    (starts, letter) =>
      starts.flatMap(start => [
        start + letter.toLowerCase(),
        start + letter.toUpperCase(),
      ]),
    [''],
  );

/**
 * The end of a serial or of an SSCC. Old SQLite takes no NOCASE index of an
 * expression, and the + keeps it off the index of states.
 */
function endingWith(text, state, among) {
  const endings = caseVariants(text.slice(-ENDING));
  return {
    from: `FROM stock s WHERE ${among}
      AND substr(key, -${ENDING}) IN (${marks(endings.length)})
      AND +${inStates('s', state)}
      AND substr(CASE WHEN key < '01' THEN key ELSE substr(key, ${SERIAL_STARTS_AT}) END,
        -length(?)) COLLATE NOCASE = ?`,
    order: '+s.key',
    params: [...endings, text, text],
  };
}

/** Typed digits without the brackets and spaces of a label, or undefined. */
export const digitsOf = text =>
  /^\d{3,}.*/.exec(text.replace(/[()\s]/g, ''))?.[0];

/** Each way in which part of a code or lot can match, the likeliest first. */
export function searchesFor(text, state) {
  const digits = digitsOf(text);
  const mayBeEnding = text.length >= ENDING;
  return [
    serialStartingWith(text, state),
    mayBeEnding && endingWith(text, state, 'pulled IS NULL'),
    mayBeEnding && endingWith(text, state, IS_CHANGED_HERE),
    startingWith('s.lot', text, state),
    digits && startingWith('s.key', `00${digits}`, state),
    digits && startingWith('s.key', digits, state),
  ].filter(Boolean);
}
