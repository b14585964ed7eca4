export const CONFIG_CHANGED = 'config.changed';
export const STOCK_CHANGED = 'stock.changed';
export const ACCESS_CHANGED = 'access.changed';

// A NOTIFY holds 8,000 bytes, and telling every site is harmless.
const MAX_NAMED_SITES = 200;

/**
 * What the operations in this folder take as `app`. The server is decorated
 * with it; the command line uses it bare.
 */
export const contextOf = ({ db, now = Date.now, publish }) => ({
  db,
  now,
  notify(tenantId, type, siteGlns) {
    const sites = siteGlns && [...siteGlns];
    return publish({
      tenantId,
      type,
      siteGlns: sites?.length <= MAX_NAMED_SITES ? sites : undefined,
    });
  },
  recheckSockets: tenantId => publish({ tenantId, type: ACCESS_CHANGED }),
});
