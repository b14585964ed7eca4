import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  addRowsOfEveryKind,
  callRoute,
  startWithRoutes,
  tokenKindOf,
} from './testing/everyRoute.js';
import { addCompany, assertRefused, call } from './testing/index.js';

const OPEN_TO_ALL = [
  '/',
  '/admin',
  '/admin/*',
  '/admin/api/login',
  '/app',
  '/app/*',
  '/enrol',
  '/health',
  '/login',
  '/logout',
  '/openapi.json',
  '/refresh',
];
const MARK = 'OWNER7';

let server;
let owner;
let stranger;
let guarded;
before(async () => {
  server = await startWithRoutes();
  owner = await addRowsOfEveryKind(server, MARK);
  stranger = await addRowsOfEveryKind(
    await addCompany(server, 'Other'),
    'OTHER',
  );
  guarded = server.routes.filter(({ url }) => !OPEN_TO_ALL.includes(url));
});
after(() => server.close());

async function ownersRows() {
  const { db } = server.app;
  const { tenantId } = server.demo;
  const rows = {};
  for (const { name, columns } of await db.introspection.getTables()) {
    const isOwned = columns.some(column => column.name === 'tenant_id');
    if (isOwned || name === 'tenants') {
      const found = await db
        .selectFrom(name)
        .selectAll()
        .where(isOwned ? 'tenantId' : 'id', '=', tenantId)
        .execute();
      rows[name] = found.map(row => JSON.stringify(row)).sort();
    }
  }
  return rows;
}

test('every route is listed as open, or has a token in the OpenAPI document', () => {
  const open = server.routes.filter(route => !tokenKindOf(server, route));
  assert.deepEqual(
    [...new Set(open.map(({ url }) => url))].sort(),
    OPEN_TO_ALL,
  );
  for (const { name, schema } of guarded) {
    assert.ok(schema.summary, `${name} has no summary`);
  }
});

test('no route opens without a token, or with one of another kind', async () => {
  for (const route of guarded) {
    const { [tokenKindOf(server, route)]: right, ...wrong } = owner.tokens;
    if (route.url.startsWith('/epcis/')) {
      delete wrong.epcis;
      delete wrong.partner;
    }
    for (const token of [
      undefined,
      right.slice(0, -4),
      ...Object.values(wrong),
    ]) {
      const { status } = await callRoute(server, route, { token });
      assert.equal(status, 401, route.name);
    }
  }
});

test('a guard answers before the body is read', async () => {
  const posts = guarded.filter(({ method }) => /^P/.test(method));
  for (const { method, url } of posts) {
    const reply = await call(server, method, url, {
      body: '{',
      headers: { 'content-type': 'application/json' },
    });
    assertRefused(reply, 401, 'token_invalid');
  }
});

/** Calls every guarded route with each of the owner's ids and examples. */
async function walk(tokens, isWanted) {
  const replies = [];
  for (const route of guarded.filter(isWanted)) {
    const token = tokens[tokenKindOf(server, route)];
    const ids = route.url.includes(':') ? Object.values(owner.ids) : ['x'];
    for (const id of ids) {
      for (const input of owner.examples[route.name] ?? [undefined]) {
        const reply = await callRoute(server, route, { token, id, input });
        assert.notEqual(reply.status, 401, route.name);
        replies.push({ ...reply, route });
      }
    }
  }
  return replies;
}

const shows = (replies, text) =>
  replies
    // The history of a code repeats the code that was asked for.
    .filter(({ body }) => JSON.stringify({ ...body, key: null }).includes(text))
    .map(({ route }) => route.name);

test("the company's EPCIS token announces nothing", async () => {
  const replies = await walk(
    { partner: owner.tokens.epcis },
    route => tokenKindOf(server, route) === 'partner',
  );
  assert.deepEqual(
    new Set(replies.map(({ status }) => status)),
    new Set([403]),
  );
});

test("a partner's token reads nothing of goods that it was not sent", async () => {
  const isQuery = route => tokenKindOf(server, route) === 'epcis';
  assert.notDeepEqual(shows(await walk(owner.tokens, isQuery), MARK), []);
  assert.deepEqual(
    shows(await walk({ epcis: owner.tokens.partner }, isQuery), MARK),
    [],
  );
});

test("another company's tokens read nothing of this one", async () => {
  const isRead = ({ method }) => method === 'GET';
  const own = await walk(owner.tokens, isRead);
  const foreign = await walk(stranger.tokens, isRead);
  for (const text of [
    MARK,
    server.demo.tenantId,
    ...Object.values(owner.ids),
  ]) {
    assert.notDeepEqual(shows(own, text), [], `the owner never saw ${text}`);
    assert.deepEqual(shows(foreign, text), []);
  }
  const byId = foreign.filter(({ route }) => route.url.includes(':'));
  assert.deepEqual(new Set(byId.map(({ status }) => status)), new Set([404]));
});

test("another company's tokens change nothing of this one", async () => {
  const original = await ownersRows();
  const replies = await walk(
    stranger.tokens,
    ({ method, url }) => method !== 'GET' && !url.endsWith('/logout'),
  );
  assert.ok(replies.some(({ status }) => status === 200));
  assert.deepEqual(await ownersRows(), original);
});
