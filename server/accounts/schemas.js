import { textUpTo } from '../http/schemas.js';

export const SIGN_IN_BODY_LIMIT = 8 * 1024;

// Wider than what can be stored, so that a wrong value is refused as wrong.
export const TYPED = { type: 'string', maxLength: 256 };

export const CREDENTIALS = { username: TYPED, password: TYPED };

export const DEVICE_ID = textUpTo(128);
