import { hash, verify } from '@node-rs/argon2';
import { ApiError, invalid } from '../errors.js';
import { newToken, readableSecret } from './secrets.js';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const credentialsInvalid = () =>
  new ApiError(
    401,
    'credentials_invalid',
    'The username or password is wrong.',
  );

export const newPassword = () => readableSecret(16).toLowerCase();

// Keyboards differ in how they compose accented letters.
const composed = password => password.normalize('NFC');

export async function hashPassword(password) {
  if (
    password.length < MIN_PASSWORD_LENGTH ||
    password.length > MAX_PASSWORD_LENGTH
  ) {
    throw invalid(
      `A password needs ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
      'password',
    );
  }
  return hash(composed(password));
}

/** Those of `users` whose password this is. Refuses if there is none. */
export async function usersWithPassword(users, password) {
  if (users.length === 0) {
    // An unknown name takes as long as a wrong password.
    await hash(newToken());
  }
  const fits = await Promise.all(
    users.map(user => verify(user.passwordHash, composed(password))),
  );
  if (!fits.includes(true)) {
    throw credentialsInvalid();
  }
  return users.filter((_, index) => fits[index]);
}
