import devices from '../company/routes/devices.js';
import epcisTokens from '../company/routes/epcisTokens.js';
import invitations from '../company/routes/invitations.js';
import locations from '../company/routes/locations.js';
import settings from '../company/routes/settings.js';
import users from '../company/routes/users.js';
import counts from '../counts/adminRoutes.js';
import deliveries from '../deliveries/routes/admin.js';
import deliveryFiles from '../deliveries/routes/files.js';
import diagnostics from '../diagnostics/adminRoutes.js';
import epcisExport from '../epcis/export.js';
import events from '../events/routes.js';
import labels from '../labels/routes.js';
import holds from '../lots/holdRoutes.js';
import lots from '../lots/traceRoutes.js';
import partners from '../partners/routes.js';
import pickLists from '../pickLists/routes.js';
import products from '../products/routes.js';
import codeHistory from '../reports/routes/codeHistory.js';
import eventList from '../reports/routes/eventList.js';
import stock from '../reports/routes/stock.js';
import shipments from '../shipments/routes.js';
import { acceptSpreadsheets } from '../spreadsheets/importRoute.js';
import { adminRouteOf } from './route.js';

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
  counts,
  deliveries,
  deliveryFiles,
  epcisExport,
  epcisTokens,
  labels,
  shipments,
];

export default async function adminRoutes(app) {
  acceptSpreadsheets(app);

  GROUPS.forEach(group => group(app, adminRouteOf(app)));
}
