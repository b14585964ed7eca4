import { sql } from 'kysely';

/**
 * What the ledger's functions take as `scope`: one tenant in one transaction.
 *
 * version  the tenant's counter, which `raiseVersion` raises for each change
 * sites    the type of each of its locations, by GLN
 * news     by message type, the sites to tell after the commit
 */
async function scopeOf({ db, dialect, now }, tenantId, tenant) {
  const sites = await db
    .selectFrom('locations')
    .select(['gln', 'type'])
    .where('tenantId', '=', tenantId)
    .execute();
  return {
    db,
    dialect,
    tenantId,
    now: now(),
    version: tenant.version,
    config: JSON.parse(tenant.config),
    sites: new Map(sites.map(site => [site.gln, site.type])),
    news: new Map(),
  };
}

export async function readingScope(context, tenantId) {
  const tenant = await context.db
    .selectFrom('tenants')
    .select(['version', 'config'])
    .where('id', '=', tenantId)
    .executeTakeFirstOrThrow();
  return scopeOf(context, tenantId, tenant);
}

/** Locks the tenant's row, so that versions are committed in their own order. */
export async function writingScope(context, tenantId) {
  const tenant = await context.db
    .updateTable('tenants')
    .set({ version: sql`version` })
    .where('id', '=', tenantId)
    .returning(['version', 'config'])
    .executeTakeFirstOrThrow();
  return scopeOf(context, tenantId, tenant);
}

export async function raiseVersion(scope) {
  scope.version += 1;
  await scope.db
    .updateTable('tenants')
    .set({ version: scope.version })
    .where('id', '=', scope.tenantId)
    .execute();
}

/** Has a site's phones sent a message once the transaction is committed. */
export function announce({ news }, type, siteGln) {
  news.set(type, (news.get(type) ?? new Set()).add(siteGln));
}
