import { createHash } from 'node:crypto';

/** A short text that is the same for equal JSON values. */
export const digestOf = value =>
  createHash('sha256').update(JSON.stringify(value)).digest('base64url');
