import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

export const PIN_LENGTH = { min: 4, max: 6 };
export const PIN_PATTERN = new RegExp(
  `^\\d{${PIN_LENGTH.min},${PIN_LENGTH.max}}$`,
);
export const PIN_ATTEMPTS = 5;

// Hermes interprets this, and an unlock has to feel immediate.
const ROUNDS = 2048;

const hash = async (pin, salt, rounds) =>
  bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: rounds }));

export const protectPin = async (pin, salt) => ({
  salt,
  rounds: ROUNDS,
  pinHash: await hash(pin, salt, ROUNDS),
  failures: 0,
});

export const pinMatches = async (pin, { salt, rounds, pinHash }) =>
  (await hash(pin, salt, rounds)) === pinHash;
