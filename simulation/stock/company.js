import { randomUUID } from 'node:crypto';
import { hashSync } from '@node-rs/argon2';
import { asAdmin } from '../../server/admin/testing/console.js';
import { addLocation } from '../../server/company/locations.js';
import { LOCATIONS } from '../../server/demo/sample.js';
import { asPartner } from '../support/epcisReader.js';

const password = 'simulation';

// A hash carries its own cost, so signing in against this one takes no time.
const passwordHash = hashSync(password, { memoryCost: 8, timeCost: 1 });

/**
 * A new company with the sample company's settings, sites and users, and its
 * signed-in `admin`. It is `addCompany` without the hashing of passwords.
 */
export async function copyCompany(server) {
  const { app, demo } = server;
  const tenantId = randomUUID();
  async function copy(table, column, changes) {
    const rows = await app.db
      .selectFrom(table)
      .selectAll()
      .where(column, '=', demo.tenantId)
      .execute();
    await app.db
      .insertInto(table)
      .values(rows.map(row => ({ ...row, ...changes() })))
      .execute();
  }
  await copy('tenants', 'id', () => ({ id: tenantId, name: tenantId }));
  await copy('users', 'tenantId', () => ({
    id: randomUUID(),
    tenantId,
    passwordHash,
  }));
  for (const [type, site] of Object.entries(LOCATIONS)) {
    await addLocation(app, tenantId, { ...site, type });
  }
  const company = {
    ...server,
    demo: {
      tenantId,
      admin: { ...demo.admin, password, company: tenantId },
      operators: demo.operators.map(operator => ({ ...operator, password })),
    },
  };
  const admin = await asAdmin(company);
  return { ...(await asPartner(company, admin)), admin };
}
