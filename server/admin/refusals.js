import { ApiError } from '../errors.js';

/** `field` lets a form show the sentence beside the right control. */
export const badField = (field, sentence) =>
  new ApiError(422, 'invalid', sentence, { field });

const QUOTED_LENGTH = 40;

export const quoted = text =>
  text.length > QUOTED_LENGTH
    ? `"${text.slice(0, QUOTED_LENGTH)}…"`
    : `"${text}"`;
