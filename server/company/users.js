import { randomUUID } from 'node:crypto';
import { hashPassword, newPassword } from '../accounts/passwords.js';
import { inTransaction } from '../db/transaction.js';
import { invalid } from '../errors.js';
import { readName } from '../input/values.js';
import { insertNew, updateOwned } from './rows.js';

export const ROLES = ['operator', 'admin'];

const USERNAME = /^[\p{L}\p{M}\p{N}._@+-]{1,64}$/u;

/** Phone keyboards add capitals and trailing spaces, so neither counts. */
export const canonicalUsername = text =>
  text.trim().toLowerCase().normalize('NFC');

/** Returns the user with `password`, which is random unless one is given. */
export async function addUser(app, tenantId, fields) {
  const { role = 'operator', password = newPassword() } = fields;
  const username = canonicalUsername(fields.username);
  if (!USERNAME.test(username)) {
    throw invalid(
      'A username has up to 64 letters, digits and the signs . _ @ + -',
      'username',
    );
  }
  if (!ROLES.includes(role)) {
    throw invalid(`The role must be one of: ${ROLES.join(', ')}.`, 'role');
  }
  const name = readName('name', fields.name);
  const user = { id: randomUUID(), username, name, role };
  const passwordHash = await hashPassword(password);
  await insertNew(
    app.db,
    'users',
    { ...user, tenantId, passwordHash, createdAt: app.now() },
    { clash: `The username "${username}" is taken.`, field: 'username' },
  );
  return { ...user, password };
}

export const setName = ({ db }, tenantId, id, name) =>
  updateOwned(
    db,
    'users',
    { tenantId, id, thing: 'user' },
    { name: readName('name', name) },
  );

async function changeAndSignOut(app, tenantId, id, changes) {
  await inTransaction(app.db, async db => {
    await updateOwned(db, 'users', { tenantId, id, thing: 'user' }, changes);
    await db.deleteFrom('sessions').where('userId', '=', id).execute();
  });
  await app.recheckSockets(tenantId);
}

/** Ends the user's sessions and returns the password, random unless given. */
export async function setPassword(app, tenantId, id, password = newPassword()) {
  const passwordHash = await hashPassword(password);
  await changeAndSignOut(app, tenantId, id, { passwordHash });
  return password;
}

export async function setDisabled(app, tenantId, id, isDisabled) {
  if (isDisabled) {
    await changeAndSignOut(app, tenantId, id, { disabled: 1 });
  } else {
    const user = { tenantId, id, thing: 'user' };
    await updateOwned(app.db, 'users', user, { disabled: 0 });
  }
}
