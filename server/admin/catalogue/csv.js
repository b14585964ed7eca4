import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { ApiError } from '../../errors.js';
import { MAX_CSV_BYTES } from '../limits.js';
import { quoted } from '../quoted.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 20;
const PROBLEMS_SHOWN = 20;
const PROBLEMS_COUNTED = 1000;

// A few product names are too little text to tell one code page from another.
const ENCODINGS = ['utf-8', 'utf-16', 'cp1252'];

const fileRefusal = (sentence, extra) =>
  new ApiError(422, 'csv_invalid', `Nothing was imported. ${sentence}`, extra);

function rowsRefusal(problems) {
  const count =
    problems.length === PROBLEMS_COUNTED
      ? `At least ${PROBLEMS_COUNTED}`
      : problems.length;
  return fileRefusal(
    count === 1 ? 'One row is wrong.' : `${count} rows are wrong.`,
    { problems: problems.slice(0, PROBLEMS_SHOWN) },
  );
}

function textOf(bytes) {
  try {
    const { encoding } = chardet.detect(bytes, {
      maxBytes: MAX_CSV_BYTES,
      includeEncodings: ENCODINGS,
    });
    return iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  } catch {
    throw fileRefusal('The file is not readable text: save it as CSV UTF-8.');
  }
}

const lettersOf = title => title.toLowerCase().replace(/[^a-z]/g, '');

const fieldsByTitle = columns =>
  new Map(
    Object.entries(columns).flatMap(([field, { titles }]) =>
      titles.map(title => [lettersOf(title), field]),
    ),
  );

// The header is the first row that names every required column. It also
// settles the delimiter, which title rows above it would otherwise obscure.
function findHeader(text, columns) {
  const required = Object.keys(columns).filter(f => !columns[f].optional);
  const known = fieldsByTitle(columns);
  const [best] = DELIMITERS.flatMap(delimiter =>
    Papa.parse(text, { delimiter, preview: HEADER_SEARCH_ROWS }).data.map(
      (titles, index) => {
        const fields = titles.map(title => known.get(lettersOf(title)));
        const missing = required.filter(field => !fields.includes(field));
        return { delimiter, index, titles, fields, missing };
      },
    ),
  ).sort((a, b) => a.missing.length - b.missing.length);
  const missing = best?.missing ?? required;
  if (missing.length > 0) {
    const titles = missing.map(field => quoted(columns[field].titles[0]));
    throw fileRefusal(
      `The file must be CSV with a header row that has ${titles.join(', ')}.`,
    );
  }
  const repeat = best.fields.findIndex(
    (field, at) =>
      field && !columns[field].repeats && best.fields.indexOf(field) < at,
  );
  if (repeat >= 0) {
    const first = best.titles[best.fields.indexOf(best.fields[repeat])];
    throw fileRefusal(
      `Columns ${quoted(first)} and ${quoted(best.titles[repeat])} mean the same: remove one.`,
    );
  }
  return best;
}

/** A function from a row's cells to its texts, at a cost that follows the row's length. */
function recordReader({ titles, fields }) {
  const width = titles.findLastIndex(title => title.trim()) + 1;
  const blank = Object.fromEntries(fields.filter(Boolean).map(f => [f, '']));
  return cells => {
    const stray = cells.slice(width).find(cell => cell.trim());
    if (stray) {
      throw new ApiError(
        422,
        'csv_invalid',
        `${quoted(stray)} is under no column title. A value that holds the separator needs quotes.`,
      );
    }
    const record = { ...blank };
    cells.forEach((cell, at) => {
      const field = fields[at];
      if (field && cell.trim()) {
        record[field] += (record[field] && ' ') + cell.trim();
      }
    });
    return record;
  };
}

/**
 * Maps the values of `[{ row, value }]`. If `change` refuses any, one refusal
 * lists their causes by spreadsheet row number.
 */
export function mapRows(rows, change) {
  const problems = [];
  const changed = [];
  for (const { row, value } of rows) {
    try {
      changed.push({ row, value: change(value) });
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      if (problems.push({ row, cause: error.message }) === PROBLEMS_COUNTED) {
        break;
      }
    }
  }
  if (problems.length > 0) {
    throw rowsRefusal(problems);
  }
  return changed;
}

/**
 * `columns` maps each field to `{ titles, optional, repeats }`, and `read` takes
 * one row's texts by field.
 */
export function readTable(bytes, columns, read) {
  const text = textOf(bytes);
  const header = findHeader(text, columns);
  const { data, errors } = Papa.parse(text, { delimiter: header.delimiter });
  if (errors.length > 0) {
    throw rowsRefusal([
      { row: errors[0].row + 1, cause: 'A quotation mark is not paired.' },
    ]);
  }
  const headerText = header.titles.join();
  const rows = data
    .map((cells, index) => ({ row: index + 1, value: cells }))
    .slice(header.index + 1)
    .filter(({ value }) => value.some(cell => cell.trim()))
    .filter(({ value }) => value.join() !== headerText);
  if (rows.length === 0) {
    throw fileRefusal('The file has no rows below its header.');
  }

  const recordOf = recordReader(header);
  return {
    ignoredColumns: header.titles.filter(
      (title, at) => title.trim() && !header.fields[at],
    ),
    rows: mapRows(rows, cells => read(recordOf(cells))),
  };
}
