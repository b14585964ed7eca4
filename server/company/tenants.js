import { randomBytes } from 'node:crypto';
import { DEFAULT_CONFIG } from '../../core/config.js';
import { inTransaction } from '../db/transaction.js';
import { readName } from '../input/values.js';
import { insertNew } from './rows.js';
import { addUser } from './users.js';

/** A company with its first administrator, whose password is random. */
export async function addTenant(app, { name, username = 'admin' }) {
  const tenant = {
    id: randomBytes(8).toString('hex'),
    name: readName('name', name),
  };
  return inTransaction(app.db, async db => {
    await insertNew(
      db,
      'tenants',
      {
        ...tenant,
        config: JSON.stringify(DEFAULT_CONFIG),
        createdAt: app.now(),
      },
      { clash: `There is already a company named "${tenant.name}".` },
    );
    const admin = await addUser({ db, now: app.now }, tenant.id, {
      username,
      name: 'Administrator',
      role: 'admin',
    });
    return { ...tenant, admin };
  });
}

export const listTenants = app =>
  app.db.selectFrom('tenants').select(['id', 'name']).orderBy('name').execute();
