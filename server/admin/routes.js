import { objectOf } from '../http/schemas.js';
import { MAX_CSV_BYTES } from './limits.js';
import devices from './routes/devices.js';
import diagnostics from './routes/diagnostics.js';
import epcisTokens from './routes/epcisTokens.js';
import invitations from './routes/invitations.js';
import locations from './routes/locations.js';
import pickLists from './routes/pickLists.js';
import products from './routes/products.js';
import records from './routes/records.js';
import settings from './routes/settings.js';
import users from './routes/users.js';

const GROUPS = [
  users,
  invitations,
  devices,
  diagnostics,
  locations,
  settings,
  products,
  pickLists,
  records,
  epcisTokens,
];

export default async function adminRoutes(app) {
  app.addContentTypeParser(
    'text/csv',
    { parseAs: 'buffer', bodyLimit: MAX_CSV_BYTES },
    async (request, bytes) => bytes,
  );

  // The only way that a group declares a route, so none can lack the guard.
  // `handle` takes the tenant's id, the request and the reply.
  const route = (method, path, { reply = objectOf({}), ...schema }, handle) =>
    app.route({
      method,
      url: `/admin/api${path}`,
      onRequest: app.requireAdmin,
      schema: { ...schema, response: { 200: reply } },
      handler: async (request, response) => {
        response.header('cache-control', 'no-store');
        return (await handle(request.auth.tenantId, request, response)) ?? {};
      },
    });

  GROUPS.forEach(group => group(app, route));
}
