import { MAX_SPREADSHEET_ROWS, XLSX_TYPE } from '../../core/spreadsheets.js';
import { invalid } from '../errors.js';
import { quoted } from '../input/quoted.js';
import { csvGrids } from './csvFile.js';
import { checkHeader, findHeader, isFilled } from './header.js';
import { fileRefusal, mapRows } from './rows.js';
import { workbookGrids } from './workbook.js';

const SHOWN_LENGTH = 60;
// #N/A and #REF!, or in Spanish #N/D and #¡REF!.
const FORMULA_ERROR = /^#(N\/[AD]|[¡¿]?[A-Z/0]{3,}[!?])$/;

/** A function from a row's cells to its texts, at a cost that follows the row's length. */
function recordReader({ grid, fields }) {
  const blank = Object.fromEntries(fields.filter(Boolean).map(f => [f, '']));
  return cells => {
    // In a workbook a cell beside the table is a note, and shifts no value.
    const stray = !grid.sheet && cells.slice(fields.length).find(isFilled);
    if (stray) {
      throw invalid(
        `${quoted(stray)} is under no column title. A value that holds the separator needs quotes.`,
      );
    }
    const record = { ...blank };
    cells.forEach((cell, at) => {
      const field = fields[at];
      if (field && FORMULA_ERROR.test(cell)) {
        throw invalid(
          `A formula has failed with ${quoted(cell)}. Mend it, or empty the cell.`,
        );
      }
      if (field && isFilled(cell)) {
        record[field] += (record[field] && ';') + cell.trim();
      }
    });
    return record;
  };
}

function rowsBelow(header) {
  const repeatsHeader = cells =>
    header.titles.every((title, at) => cells[at] === title);
  const rows = [];
  header.grid.allRows().forEach((cells, index) => {
    if (index > header.index && cells.some(isFilled) && !repeatsHeader(cells)) {
      rows.push({ row: index + 1, value: cells });
    }
    if (rows.length > MAX_SPREADSHEET_ROWS) {
      throw fileRefusal(
        `A file has ${MAX_SPREADSHEET_ROWS.toLocaleString('en')} rows at most. Split it.`,
      );
    }
  });
  if (rows.length === 0) {
    throw fileRefusal('The file has no rows below its header.');
  }
  return mapRows(rows, recordReader(header));
}

/** What someone needs in order to say which column is which. */
function layoutOf({ grid, index, titles, fields }, columns) {
  const shown = (text = '') => text.trim().slice(0, SHOWN_LENGTH);
  const below = grid?.firstRows.slice(index + 1);
  return {
    columns: titles.map((title, at) => ({
      title: shown(title),
      sample: below.map(cells => shown(cells[at])).find(Boolean) ?? '',
      field: fields[at],
    })),
    fields: Object.entries(columns).map(([field, column]) => ({
      field,
      title: column.titles[0],
    })),
  };
}

/**
 * Finds the table in `file`, which is `{ bytes, type, charset, chosen }`.
 *
 * `columns` maps each field to `{ titles, fallbacks, optional, repeats }`. Where
 * the file has none of `titles`, the first of `fallbacks` that it has is taken.
 * `readRows()` gives `[{ row, value }]`, each value being a row's texts by field.
 */
export async function openTable({ bytes, type, charset, chosen }, columns) {
  const grids =
    type === XLSX_TYPE ? await workbookGrids(bytes) : csvGrids(bytes, charset);
  const header = findHeader(grids, columns, chosen);
  return {
    layout: layoutOf(header, columns),
    ignoredColumns: header.titles.filter(
      (title, at) => isFilled(title) && !header.fields[at],
    ),
    ignoredSheets: grids
      .filter(grid => grid.sheet && grid !== header.grid)
      .map(grid => grid.sheet),
    readRows() {
      checkHeader(header, columns);
      return rowsBelow(header);
    },
  };
}
