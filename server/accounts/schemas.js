import { textUpTo } from '../http/schemas.js';

export const SIGN_IN_BODY_LIMIT = 8 * 1024;

// Wider than what can be stored, so that a wrong value is refused as wrong.
export const SIGN_IN_TEXT = { type: 'string', maxLength: 256 };

export const CREDENTIALS = { username: SIGN_IN_TEXT, password: SIGN_IN_TEXT };

export const DEVICE_ID = textUpTo(128);
