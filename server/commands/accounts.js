import { addTenant } from '../company/tenants.js';
import {
  canonicalUsername,
  setDisabled,
  setPassword,
} from '../company/users.js';
import { noteRestore } from '../db/restores.js';
import { SetupError } from '../errors.js';
import { existingStoreOf, storeOf, withStore, withTenant } from './store.js';

const printSignIn = (heading, { username, password }) =>
  console.log(
    `${heading} The password is shown only now.\n\n  Username: ${username}\n  Password: ${password}`,
  );

export const tenantAdd = (name, options) =>
  withStore(storeOf(options), async app => {
    const tenant = await addTenant(app, { name, username: options.admin });
    printSignIn(
      `Added "${tenant.name}". Its administrator signs in at /admin/.`,
      tenant.admin,
    );
  });

/** The way back in for a company that is locked out of its console. */
export const adminReset = (typed, options) =>
  withTenant(options, async (app, tenant) => {
    const admins = await app.db
      .selectFrom('users')
      .select(['id', 'username'])
      .where('tenantId', '=', tenant.id)
      .where('role', '=', 'admin')
      .orderBy('username')
      .execute();
    const username = canonicalUsername(typed);
    const admin = admins.find(user => user.username === username);
    if (!admin) {
      const names = admins.map(user => user.username).join(', ');
      throw new SetupError(
        `"${tenant.name}" has no administrator "${username}". It has: ${names}.`,
      );
    }
    const password = await setPassword(app, tenant.id, admin.id);
    await setDisabled(app, tenant.id, admin.id, false);
    printSignIn('Reset the password.', { username, password });
  });

/** For a restore that the server cannot notice, such as one of a disk's snapshot. */
export const sessionsEnd = options =>
  withStore(existingStoreOf(options), async app => {
    const { numDeletedRows } = await app.db
      .deleteFrom('sessions')
      .executeTakeFirst();
    await noteRestore(app.db, app.now());
    console.log(
      `Sessions ended: ${numDeletedRows}. Everyone signs in again. Issue new EPCIS tokens and invitations.`,
    );
  });
