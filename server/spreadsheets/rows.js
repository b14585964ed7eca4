import { ApiError } from '../errors.js';

export const PROBLEMS_SHOWN = 20;
const PROBLEMS_COUNTED = 1000;

export const fileRefusal = (sentence, extra) =>
  new ApiError(422, 'csv_invalid', `Nothing was imported. ${sentence}`, extra);

export function rowsRefusal(problems) {
  const count =
    problems.length === PROBLEMS_COUNTED
      ? `At least ${PROBLEMS_COUNTED}`
      : problems.length;
  return fileRefusal(
    count === 1 ? 'One row is wrong.' : `${count} rows are wrong.`,
    { problems: problems.slice(0, PROBLEMS_SHOWN) },
  );
}

/**
 * Maps the values of `[{ row, value }]` by `change(value, row)`. If it refuses
 * any, one refusal lists their causes by spreadsheet row number.
 */
export function mapRows(rows, change) {
  const problems = [];
  const changed = [];
  for (const { row, value } of rows) {
    try {
      changed.push({ row, value: change(value, row) });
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
