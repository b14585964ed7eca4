import { createHash, randomBytes, randomInt } from 'node:crypto';

// Crockford's base 32: no I, L, O or U to misread.
const READABLE = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const inGroups = text => text.replace(/.{4}(?=.)/g, '$&-');

/** Random text that is easy to read out and type, five bits to a character. */
export const readableSecret = length =>
  inGroups(
    Array.from({ length }, () => READABLE[randomInt(READABLE.length)]).join(''),
  );

export const newToken = () => randomBytes(32).toString('base64url');

/** A token is random and long, so a quick hash protects it. */
export const hashToken = token =>
  createHash('sha256').update(token).digest('hex');

/** The secret that signs access tokens, made the first time that it is needed. */
export async function signingSecret(db) {
  const name = 'signing_secret';
  const read = () =>
    db
      .selectFrom('installation')
      .select('value')
      .where('name', '=', name)
      .executeTakeFirst();
  if (!(await read())) {
    await db
      .insertInto('installation')
      .values({ name, value: newToken() })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  return (await read()).value;
}
