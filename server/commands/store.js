import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { contextOf } from '../company/context.js';
import { listTenants } from '../company/tenants.js';
import { openDatabase } from '../db/open.js';
import { sqliteFile } from '../db/sqlite.js';
import { SetupError } from '../errors.js';

export const storeOf = ({ data }) => ({
  dataDir: resolve(data),
  databaseUrl: process.env.DATABASE_URL || undefined,
});

/** A mistyped folder should not quietly become a new database. */
export function existingStoreOf(options) {
  const store = storeOf(options);
  if (!store.databaseUrl && !existsSync(sqliteFile(store.dataDir))) {
    throw new SetupError(
      `There is no database in ${store.dataDir}. Name its folder with --data.`,
    );
  }
  return store;
}

/** Runs `work(app)` beside any running server, which hears of what it changes. */
export async function withStore(store, work) {
  const { db, channel, close } = await openDatabase(store);
  try {
    return await work(contextOf({ db, publish: channel.publish }));
  } finally {
    await close();
  }
}

/** Runs `work(app, tenant)` on the company named by --tenant, or on the only one. */
export const withTenant = (options, work) =>
  withStore(existingStoreOf(options), async app => {
    const tenants = await listTenants(app);
    if (tenants.length === 0) {
      throw new SetupError(
        'There is no company yet. Add one with "sct tenant add".',
      );
    }
    const named = options.tenant;
    const fitting = tenants.filter(({ name }) => (named ?? name) === name);
    if (fitting.length !== 1) {
      const names = tenants.map(({ name }) => `"${name}"`).join(', ');
      throw new SetupError(`Name the company with --tenant, one of: ${names}.`);
    }
    return work(app, fitting[0]);
  });
