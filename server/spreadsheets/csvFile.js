import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { quoted } from '../input/quoted.js';
import { HEADER_SEARCH_ROWS } from './header.js';
import { fileRefusal, rowsRefusal } from './rows.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINE_LENGTH = 2 ** 18;

// A spreadsheet may save every row of its grid, however few are filled.
const MAX_LINES = 2 ** 20;

const CHARSET_BY_MARK = { efbb: 'UTF-8', fffe: 'UTF-16LE', feff: 'UTF-16BE' };

function textOf(bytes, named = 'UTF-8') {
  const charset = CHARSET_BY_MARK[bytes.toString('hex', 0, 2)] ?? named;
  if (!iconv.encodingExists(charset)) {
    throw fileRefusal(`The character set ${quoted(charset)} is not known.`);
  }
  try {
    return iconv.decode(bytes, charset, { fatal: true });
  } catch {
    throw fileRefusal(
      `The file has bytes that are not valid ${charset}. Name the character set that it was saved in, or save it as CSV UTF-8.`,
    );
  }
}

// Fast mode would split the whole text into lines before it counted them.
const parse = (text, delimiter, preview) =>
  Papa.parse(text, { delimiter, preview, newline: '\n', fastMode: false });

function allRows(text, delimiter) {
  const { data, errors } = parse(text, delimiter, MAX_LINES + 1);
  if (errors.length > 0) {
    throw rowsRefusal([
      { row: errors[0].row + 1, cause: 'A quotation mark is not paired.' },
    ]);
  }
  if (data.length > MAX_LINES) {
    throw fileRefusal('The file has more lines than a spreadsheet holds.');
  }
  return data;
}

/** Looks at one line in each stretch of the text, since parsing a huge one takes seconds. */
function checkLineLengths(text) {
  for (let at = 0; at + MAX_LINE_LENGTH < text.length; at += MAX_LINE_LENGTH) {
    if (!text.slice(at, at + MAX_LINE_LENGTH).includes('\n')) {
      throw fileRefusal('A line of the file is too long for a row of a table.');
    }
  }
}

/** One grid for each delimiter: the header row settles which is meant. */
export function csvGrids(bytes, charset) {
  const text = textOf(bytes, charset).replace(/\r\n?/g, '\n').trimEnd();
  checkLineLengths(text);
  const start = text.slice(0, MAX_LINE_LENGTH);
  return DELIMITERS.map(delimiter => ({
    firstRows: parse(start, delimiter, HEADER_SEARCH_ROWS).data,
    allRows: () => allRows(text, delimiter),
  }));
}
