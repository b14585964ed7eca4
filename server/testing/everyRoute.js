import assert from 'node:assert/strict';
import { OPERATION_NAMES, OPERATIONS } from '../../core/operations.js';
import { addEpcisToken } from '../company/epcisTokens.js';
import { addPartner } from '../company/partners.js';
import { fileOf, shipping, unit } from '../deliveries/testing/files.js';
import { COMPANY_PREFIX, LOCATIONS, PRODUCTS } from '../demo/sample.js';
import { eventBody, item, sscc, uriOf } from '../ledger/testing/events.js';
import { call, enrolOperator, signInAdmin, startTestServer } from './index.js';
import { uploadDiagnostics, zipOfSize } from './upload.js';

/** A test server with `routes`: all that are registered, hidden ones too. */
export async function startWithRoutes(options) {
  const routes = [];
  const note = ({ method, url, schema = {} }) =>
    [method]
      .flat()
      .forEach(one =>
        routes.push({ method: one, url, schema, name: `${one} ${url}` }),
      );
  const server = await startTestServer({
    ...options,
    prepare: app => app.addHook('onRoute', note),
  });
  return { ...server, routes };
}

const LABELS = { prefix: COMPANY_PREFIX, count: 2 };

const TABLES_WITH_IDS = [
  'users',
  'devices',
  'locations',
  'partners',
  'invitations',
  'epcisTokens',
  'pickLists',
  'diagnostics',
  'holds',
  'labelBatches',
  'deliveryFiles',
  'supplierDeliveries',
  'events',
];

async function idsOf({ app, demo }) {
  const ids = [];
  for (const table of TABLES_WITH_IDS) {
    const { id } = await app.db
      .selectFrom(table)
      .select('id')
      .where('tenantId', '=', demo.tenantId)
      // A test that changes users keeps the ones that are signed in.
      .$if(table === 'users', query => query.where('username', '=', 'factory1'))
      .$if(table === 'devices', query => query.where('id', 'like', 'spare-%'))
      .executeTakeFirstOrThrow();
    ids.push([table, id]);
  }
  return Object.fromEntries(ids);
}

/** Requests that get past their route's checks, by route: bodies, or queries for GET. */
function examplesFor({ demo, phone, ids, serial }) {
  const { gtin } = PRODUCTS[0];
  const signIn = { ...demo.operators[1], deviceId: phone.device.id };
  const place = { gln: '9521141000045', name: 'Annex', type: 'factory' };
  const partner = { gln: '0614141000005', name: 'A', address: { city: 'B' } };
  const product = { gtin: '96385074', name: 'Tape', altGtins: '' };
  const pickList = {
    name: 'Rush',
    op: 'shipment',
    location: LOCATIONS.warehouse.gln,
    counterpart: LOCATIONS.factory.gln,
    lines: [{ gtin, quantity: '5' }],
  };
  const event = op =>
    eventBody(phone, op, [item(serial), item(2)], {
      parent: OPERATIONS[op].hasParent && sscc(1),
      pickListId: ids.pickLists,
    });
  return {
    'POST /enrol': [signIn],
    'POST /login': [signIn],
    'POST /refresh': [{ refreshToken: phone.refreshToken }],
    'POST /events': OPERATION_NAMES.map(event),
    'GET /stock': [{ locationId: phone.location.id }],
    'POST /admin/api/login': [demo.admin],
    'POST /admin/api/users': [
      { name: 'A', username: 'a', role: 'operator', password: 'long enough' },
    ],
    'PATCH /admin/api/users/:id': [{ disabled: true }, { disabled: false }],
    'PUT /admin/api/users/:id/password': [{ password: 'long enough' }],
    'POST /admin/api/invitations': [
      { userId: ids.users, locationId: ids.locations, days: 1 },
    ],
    'POST /admin/api/labels': [LABELS],
    'POST /admin/api/locations': [place],
    'PUT /admin/api/locations/:id': [place],
    'POST /admin/api/partners': [partner],
    'PUT /admin/api/partners/:id': [partner],
    'PATCH /admin/api/config': [{ docNumberPattern: '{date}/{seq}' }],
    'POST /admin/api/products': [product],
    'PUT /admin/api/products/:gtin': [product],
    'POST /admin/api/picklists': [pickList],
    'PUT /admin/api/picklists/:id': [pickList],
    'POST /admin/api/events/:id/void': [{ reason: 'Wrong pallet' }],
    'POST /admin/api/events/:id/flags': [{ flag: 'expired', note: 'Seen' }],
    'GET /admin/api/stock': [{ siteGln: LOCATIONS.warehouse.gln }],
    'GET /admin/api/stock/contents': [{ code: uriOf(sscc(1)) }],
    'GET /admin/api/lots': [{ gtin, lot: 'L1' }],
    'GET /admin/api/lots.csv': [{ gtin, lot: 'L1' }],
    'POST /admin/api/holds': [{ gtin, lot: 'L2', reason: 'Recall' }],
    'PATCH /admin/api/holds/:id': [{ allowedGlns: [place.gln] }],
    'GET /admin/api/history': [{ code: uriOf(item(serial)) }],
  };
}

/**
 * Gives a sample company a row of every kind, with `mark` in its event and
 * device ids. Returns a token for each security scheme, the rows' `ids`, and
 * `examples`.
 */
export async function addRowsOfEveryKind(company, mark) {
  const { demo } = company;
  const phone = await enrolOperator(company, 0, `phone-${mark}`);
  await enrolOperator(company, 2, `spare-${mark}`);
  const token = phone.accessToken;
  const body = eventBody(phone, 'receipt', [item(mark)], {
    docNumber: mark,
    label: () => ({ lot: 'L1' }),
  });
  const admin = (await signInAdmin(company)).token;
  const replies = [
    await call(company, 'POST', '/events', { token, body }),
    await call(company, 'POST', '/admin/api/holds', {
      token: admin,
      body: { gtin: PRODUCTS[0].gtin, lot: 'L1', reason: mark },
    }),
    await uploadDiagnostics(company, token, zipOfSize(100)),
    await call(company, 'POST', '/admin/api/labels', {
      token: admin,
      body: LABELS,
    }),
  ];
  replies.forEach(reply => assert.equal(reply.status, 200));
  const supplier = await addPartner(company.app, demo.tenantId, {
    gln: '4012345000009',
    name: mark,
  });
  const partner = await addEpcisToken(company.app, demo.tenantId, {
    name: mark,
    partnerId: supplier.id,
  });
  await call(company, 'POST', '/epcis/capture', {
    token: partner.token,
    body: fileOf([shipping(Date.now(), [unit(mark)], { from: supplier.gln })]),
    headers: { 'content-type': 'application/xml' },
  });
  const ids = await idsOf(company);
  return {
    ids,
    tokens: {
      operator: token,
      admin,
      epcis: demo.epcisToken,
      partner: partner.token,
    },
    examples: examplesFor({ demo, phone, ids, serial: mark }),
  };
}

/** The kind of token that the OpenAPI document gives for a route, if any. */
export function tokenKindOf({ app }, { method, url }) {
  const path = app.swagger().paths[url.replace(/:(\w+)/g, '{$1}')];
  const operation = path?.[method === 'HEAD' ? 'get' : method.toLowerCase()];
  return Object.keys(operation?.security[0] ?? {})[0]?.replace('Socket', '');
}

export const isRead = method => ['GET', 'HEAD'].includes(method);

/** Calls a route. `input` is the query of a GET, and otherwise the body. */
export function callRoute(server, route, { token, id = 'x', input, headers }) {
  const query = new URLSearchParams(isRead(route.method) ? input : {});
  if (route.url === '/ws' && token) {
    query.set('token', token);
  }
  const path = route.url.replace(/:\w+|\*/g, encodeURIComponent(id));
  const body = isRead(route.method) ? undefined : JSON.stringify(input);
  return call(server, route.method, `${path}?${query}`, {
    token,
    body,
    headers: {
      ...headers,
      ...(body && { 'content-type': 'application/json' }),
    },
  });
}
