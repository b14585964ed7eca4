import { adminCountRoutes } from '../counts/routes.js';
import { objectOf } from '../http/schemas.js';
import labels from '../labels/routes.js';
import shipments from '../shipments/routes.js';
import codeHistory from './routes/codeHistory.js';
import devices from './routes/devices.js';
import diagnostics from './routes/diagnostics.js';
import epcisTokens from './routes/epcisTokens.js';
import eventList from './routes/eventList.js';
import events from './routes/events.js';
import holds from './routes/holds.js';
import { acceptSpreadsheets } from './routes/importing.js';
import invitations from './routes/invitations.js';
import locations from './routes/locations.js';
import lots from './routes/lots.js';
import partners from './routes/partners.js';
import pickLists from './routes/pickLists.js';
import products from './routes/products.js';
import settings from './routes/settings.js';
import stock from './routes/stock.js';
import users from './routes/users.js';

const GROUPS = [
  users,
  invitations,
  devices,
  diagnostics,
  locations,
  partners,
  settings,
  products,
  pickLists,
  eventList,
  events,
  stock,
  codeHistory,
  lots,
  holds,
  adminCountRoutes,
  epcisTokens,
  labels,
  shipments,
];

export default async function adminRoutes(app) {
  acceptSpreadsheets(app);

  // The only way that a group declares a route, so none can lack the guard.
  // `handle` takes the tenant's id, the request and the reply.
  const route = (
    method,
    path,
    { reply = objectOf({}), bodyLimit, ...schema },
    handle,
  ) =>
    app.route({
      method,
      url: `/admin/api${path}`,
      bodyLimit,
      onRequest: app.requireAdmin,
      schema: { ...schema, response: { 200: reply } },
      handler: async (request, response) => {
        response.header('cache-control', 'no-store');
        return (await handle(request.auth.tenantId, request, response)) ?? {};
      },
    });

  GROUPS.forEach(group => group(app, route));
}
