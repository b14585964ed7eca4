import { ApiError } from '../../errors.js';

const atLine = (line, cause) => (line ? `Line ${line}: ${cause}` : cause);

export const brokenFile = (cause, line) =>
  new ApiError(422, 'invalid_file', atLine(line, cause), { line });

/** `what` completes "The file has more than…". */
export const pastLimit = (what, line) =>
  new ApiError(
    422,
    'file_limit',
    atLine(line, `The file has more than ${what}, which is the limit.`),
    { line },
  );
