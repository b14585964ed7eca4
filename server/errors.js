/** A refusal that reaches the caller as `{ code, error, ...extra }`. */
export class ApiError extends Error {
  constructor(status, code, sentence, extra) {
    super(sentence);
    this.status = status;
    this.code = code;
    this.extra = extra;
  }
}

/** A fault in how the server was set up, which the command line prints plainly. */
export class SetupError extends Error {}

/** `field` lets a form show the sentence beside the value at fault. */
export const invalid = (sentence, field) =>
  new ApiError(422, 'invalid', sentence, { field });

export const badRequest = (sentence, field) =>
  new ApiError(400, 'bad_request', sentence, { field });

const sizeInWords = bytes =>
  bytes < 2 ** 20
    ? `${Math.floor(bytes / 2 ** 10)} kB`
    : `${Math.floor(bytes / 2 ** 20)} MB`;

export const tooLarge = limit =>
  new ApiError(
    413,
    'too_large',
    `This is too large to send. The limit is ${sizeInWords(limit)}.`,
  );

export const notFound = thing =>
  new ApiError(404, 'not_found', `There is no such ${thing}.`);
