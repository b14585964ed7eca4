export const CSV_TYPE = 'text/csv';
export const XLSX_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const MAX_SPREADSHEET_MB = 20;
export const MAX_SPREADSHEET_BYTES = MAX_SPREADSHEET_MB * 2 ** 20;
export const MAX_SPREADSHEET_ROWS = 200000;
