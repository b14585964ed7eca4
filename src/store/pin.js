import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

export const PIN_LENGTH = { min: 4, max: 6 };
export const PIN_PATTERN = new RegExp(
  `^\\d{${PIN_LENGTH.min},${PIN_LENGTH.max}}$`,
);
export const PIN_ATTEMPTS = 5;

// Hermes interprets this, and an unlock has to feel immediate.
const ROUNDS = 2048;

// Not pbkdf2Async, which waits for a timer, and so a frame, every 10 ms.
const hash = (pin, salt, rounds) =>
  bytesToHex(pbkdf2(sha256, pin, salt, { c: rounds }));

export const protectPin = (pin, salt) => ({
  salt,
  rounds: ROUNDS,
  pinHash: hash(pin, salt, ROUNDS),
  failures: 0,
});

export const pinMatches = (pin, { salt, rounds, pinHash }) =>
  hash(pin, salt, rounds) === pinHash;
