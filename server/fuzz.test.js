import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { startSession } from './accounts/sessions.js';
import { PRODUCTS } from './demo/sample.js';
import { item, sscc, uriOf } from './ledger/testing/events.js';
import { MAX_MESSAGE_BYTES } from './realtime/routes.js';
import { fromSchema, junk, mutationOf, text } from './testing/arbitraries.js';
import {
  addRowsOfEveryKind,
  callRoute,
  isRead,
  startWithRoutes,
  tokenKindOf,
} from './testing/everyRoute.js';
import { call, openSocket } from './testing/index.js';

const seed = Number(process.env.FUZZ_SEED ?? 1);
const RUNS = Number(process.env.FUZZ_RUNS ?? 60);

const CONTENT_TYPES = [
  'application/json',
  'text/plain',
  'text/csv',
  'multipart/form-data; boundary=b',
  ';',
];

const CSV_HEADS = [
  'gtin,name\n96385074,',
  'op,location,gtin,quantity,list\nshipment,9521141000021,96385074,1,',
];

const rawBody = fc.oneof(
  fc.uint8Array().map(bytes => Buffer.from(bytes)),
  fc.tuple(fc.constantFrom(...CSV_HEADS), text).map(parts => parts.join('')),
  fc.constant(`${'['.repeat(4000)}"\\u0000"${']'.repeat(4000)}`),
);

// Those that the server or its libraries read, with bytes that HTTP can carry.
const HEADERS = [
  'x-last-event',
  'x-app-version',
  'host',
  'range',
  'if-modified-since',
  'accept-encoding',
];
const headerText = text.map(value => value.replace(/[^ -~\x80-\xff]/g, ''));
const oddHeaders = fc.oneof(
  { weight: 4, arbitrary: fc.constant({}) },
  fc.dictionary(fc.constantFrom(...HEADERS), headerText, { maxKeys: 2 }),
);

let server;
let company;
let known;
let lastLogged;
before(async () => {
  const stream = { write: line => (lastLogged = line) };
  server = await startWithRoutes({ log: { level: 'error', stream } });
  company = await addRowsOfEveryKind(server, 'FUZZ');
  known = [
    ...Object.values(company.ids),
    PRODUCTS[0].gtin,
    ...[item('FUZZ'), sscc(1)].map(uriOf),
  ];
});
after(() => server.close());

function assertHandled({ status, body }, { method }) {
  assert.ok(status < 500, `answered ${status}: ${lastLogged}`);
  assert.notEqual(body.code, 'token_invalid', 'the test lost its token');
  if (status >= 400 && method !== 'HEAD') {
    assert.match(`${body.code}: ${body.error}`, /^[a-z_]+: (?!undefined)./);
  }
}

const asQuery = value =>
  Object.entries(value ?? {}).flatMap(([name, each]) =>
    [each]
      .flat()
      .map(one => [name, typeof one === 'string' ? one : JSON.stringify(one)]),
  );

function inputsFor({ name, method, schema }) {
  const shape = schema.body ?? schema.querystring;
  const examples = company.examples[name] ?? [];
  const inputs = fc.oneof(
    junk,
    ...(shape ? [fromSchema(shape, known)] : []),
    ...examples.map(example => ({
      weight: 3,
      // A repeated event id would be answered before the rest is looked at.
      arbitrary: mutationOf(example, shape, known).map(input =>
        example.id && input.id === example.id
          ? { ...input, id: randomUUID() }
          : input,
      ),
    })),
  );
  return isRead(method) ? inputs.map(asQuery) : inputs;
}

// Not by signing in, which the generated failures have locked by now.
async function spareAdminToken() {
  const admin = await server.app.db
    .selectFrom('users')
    .selectAll()
    .where('username', '=', server.demo.admin.username)
    .executeTakeFirstOrThrow();
  return (await startSession(server.app, admin)).token;
}

async function fuzz(route) {
  // Signing out spends its token.
  const tokenFor = async () =>
    route.url.endsWith('/logout')
      ? await spareAdminToken()
      : company.tokens[tokenKindOf(server, route)];
  const fitting = Object.entries(company.ids)
    .filter(([table]) =>
      route.url.replaceAll('/', '').includes(table.toLowerCase()),
    )
    .map(([, id]) => fc.constant(id));
  const ids = fc.oneof(
    ...fitting,
    fc.constantFrom(...known),
    text.map(id => id.toWellFormed()),
  );
  const examples = company.examples[route.name] ?? [];
  // HEAD runs the handler of GET.
  const share = route.method === 'HEAD' ? 0.1 : Math.max(1, examples.length);
  await fc.assert(
    fc.asyncProperty(
      ids,
      inputsFor(route),
      oddHeaders,
      async (id, input, headers) =>
        assertHandled(
          await callRoute(server, route, {
            token: await tokenFor(),
            id,
            input,
            headers,
          }),
          route,
        ),
    ),
    { seed, numRuns: Math.ceil(RUNS * share) },
  );
  if (isRead(route.method)) {
    return;
  }
  const types = fc.constantFrom(...(route.schema.consumes ?? CONTENT_TYPES));
  await fc.assert(
    fc.asyncProperty(types, rawBody, async (type, body) => {
      const headers = { 'content-type': type };
      const request = { token: await tokenFor(), body, headers };
      assertHandled(
        await call(server, route.method, route.url, request),
        route,
      );
    }),
    { seed, numRuns: RUNS },
  );
}

test('the socket outlives generated messages', async () => {
  const phone = await openSocket(server, company.tokens.operator);
  const message = fc.oneof(
    fc.uint8Array(),
    junk.map(value => String(JSON.stringify(value))),
    junk.map(type => JSON.stringify({ type })),
  );
  fc.sample(message, { seed, numRuns: 5 * RUNS })
    .filter(data => Buffer.byteLength(data) <= MAX_MESSAGE_BYTES)
    .forEach(data => phone.socket.send(data));
  assert.deepEqual(await Promise.race([phone.drain(), phone.closed]), []);
  phone.socket.close();
});

test('no route answers generated input with a server error', async context => {
  // Reads follow writes, to meet what those stored.
  const order = ['POST', 'PUT', 'PATCH', 'GET', 'HEAD', 'OPTIONS', 'DELETE'];
  const routes = order.flatMap(method =>
    server.routes.filter(route => route.method === method),
  );
  assert.equal(routes.length, server.routes.length);
  for (const route of routes) {
    await context.test(route.name, () => fuzz(route));
  }
});
