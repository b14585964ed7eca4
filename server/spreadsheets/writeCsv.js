import Papa from 'papaparse';
import { CSV_TYPE } from '../../core/spreadsheets.js';
import { setDownload } from '../http/download.js';

const MONTHS =
  'jan|ene|feb|mar|apr|abr|may|jun|jul|aug|ago|sep|oct|nov|dec|dic';

const FORMULA = /^[\t\r\n]|^\s*[=+@＝＋－＠-]/;
// A spreadsheet drops the zeros of 00123, rounds a GTIN and takes 1E5 or 3-12
// for numbers. A whole date in ISO's form is meant as one.
const NUMBER = /^(?!\d{4}-\d\d-\d\d$)[\s($€.,]*\d[\d\s.,:/%e+-]*\)?$/;
const DAY_OR_MONTH = new RegExp(`^(?=.*\\d)[\\d /-]*(${MONTHS})[\\d /-]*$`);

const NEEDS_APOSTROPHE = new RegExp(
  [FORMULA, NUMBER, DAY_OR_MONTH].map(({ source }) => source).join('|'),
  'i',
);

/** The `reply` schema of a route that answers with `sendCsv`. */
export const CSV_FILE = {
  content: { [CSV_TYPE]: { schema: { type: 'string' } } },
};

/**
 * `columns` maps each title to a function that gives a row's cell. Give amounts
 * as numbers: text that a spreadsheet would run or convert gets an apostrophe.
 * The byte order mark tells Excel that the file is UTF-8.
 */
export const csvOf = (columns, rows) =>
  `${Papa.BYTE_ORDER_MARK}${Papa.unparse(
    [
      Object.keys(columns),
      ...rows.map(row => Object.values(columns).map(cell => cell(row))),
    ],
    { escapeFormulae: NEEDS_APOSTROPHE },
  )}\r\n`;

/** Makes `reply` a download named `name`.csv, and returns its body. */
export function sendCsv(reply, name, columns, rows) {
  setDownload(reply, `${CSV_TYPE}; charset=utf-8`, `${name}.csv`);
  return csvOf(columns, rows);
}
