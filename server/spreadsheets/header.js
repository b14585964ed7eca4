import { folded } from '../../core/folded.js';
import { quoted } from '../input/quoted.js';
import { fileRefusal } from './rows.js';

export const HEADER_SEARCH_ROWS = 20;
const MAX_COLUMNS = 500;

// Every table has a GTIN or a GLN in each row, and no title looks like one.
const LONG_NUMBER = /^[\s'="]*\d[\d\s.,'’E+-]{6,30}"?$/;

const lettersOf = title => folded(title).replace(/[^a-z]/g, '');

export const isFilled = cell => cell.trim() !== '';
const filledIn = cells => cells.filter(isFilled).length;
const widthOf = cells => cells.findLastIndex(isFilled) + 1;

const missingFrom = (fields, columns) =>
  Object.keys(columns).filter(
    field => !columns[field].optional && !fields.includes(field),
  );

/** The field of each title, or '' for one that is not known. */
function fieldsOf(cells, columns) {
  const letters = cells.map(lettersOf);
  const fields = cells.map(() => '');
  for (const [field, { titles, fallbacks = [] }] of Object.entries(columns)) {
    const meant = [titles, ...fallbacks.map(title => [title])]
      .map(rank => rank.map(lettersOf))
      .find(rank => rank.some(title => letters.includes(title)));
    letters.forEach((title, at) => {
      if (meant?.includes(title)) {
        fields[at] ||= field;
      }
    });
  }
  return fields;
}

/** The first of the rows that name the most required columns, if any names one. */
function knownHeader(grids, columns) {
  const lacks = ({ fields }) => missingFrom(fields, columns).length;
  return grids
    .flatMap(grid =>
      grid.firstRows.map((cells, index) => {
        const titles = cells.slice(0, Math.min(widthOf(cells), MAX_COLUMNS));
        return { grid, index, titles, fields: fieldsOf(titles, columns) };
      }),
    )
    .filter(({ titles, fields }) => filledIn(titles) > 1 && filledIn(fields))
    .filter(
      header =>
        lacks(header) === 0 || !header.titles.some(t => LONG_NUMBER.test(t)),
    )
    .sort((a, b) => lacks(a) - lacks(b))[0];
}

/** The row above the first that holds a code. Where there is none, the columns are numbered. */
function unknownHeader(grids) {
  const isData = cells =>
    filledIn(cells) > 1 && cells.some(cell => LONG_NUMBER.test(cell));
  const dataIn = grid => grid.firstRows.filter(isData);
  const [grid] = grids.toSorted((a, b) => dataIn(b).length - dataIn(a).length);
  const start = grid?.firstRows.findIndex(isData) ?? -1;
  if (start < 0) {
    return { titles: [], fields: [] };
  }
  const index = grid.firstRows
    .slice(0, start)
    .findLastIndex(cells => filledIn(cells) > 1);
  const width = Math.max(
    ...grid.firstRows.slice(Math.max(index, 0)).map(widthOf),
  );
  const titles = Array.from(
    { length: Math.min(width, MAX_COLUMNS) },
    (_, at) => grid.firstRows[index]?.[at] || `Column ${at + 1}`,
  );
  return { grid, index, titles, fields: titles.map(() => '') };
}

/**
 * `{ grid, index, titles, fields }` of the header row. `chosen` gives each
 * column's field in place of what its title says.
 */
export function findHeader(grids, columns, chosen) {
  const header = knownHeader(grids, columns) ?? unknownHeader(grids);
  const unknown = chosen?.find(f => f && !Object.hasOwn(columns, f));
  if (unknown) {
    throw fileRefusal(
      `${quoted(unknown)} is none of the columns ${Object.keys(columns).join(', ')}.`,
    );
  }
  return chosen
    ? { ...header, fields: header.titles.map((_, at) => chosen[at] ?? '') }
    : header;
}

export function checkHeader({ titles, fields }, columns) {
  if (titles.some(title => title.includes('\0'))) {
    throw fileRefusal(
      'The titles hold NUL characters, as UTF-16 with no byte order mark does. Name the character set.',
    );
  }
  const missing = missingFrom(fields, columns).map(field =>
    quoted(columns[field].titles[0]),
  );
  if (missing.length > 0) {
    throw fileRefusal(
      titles.length > 0
        ? `No column is known as ${missing.join(', ')}. Say which column is which, or change the titles.`
        : `The file needs a header row that has ${missing.join(', ')}.`,
    );
  }
  const repeat = fields.findIndex(
    (field, at) =>
      field && !columns[field].repeats && fields.indexOf(field) < at,
  );
  if (repeat >= 0) {
    const first = titles[fields.indexOf(fields[repeat])];
    throw fileRefusal(
      `Columns ${quoted(first)} and ${quoted(titles[repeat])} mean the same: use only one.`,
    );
  }
}
