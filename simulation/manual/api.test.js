import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import axios from 'axios';
import { ACCESS_TOKEN_LIFE_MS } from '../../server/accounts/sessions.js';
import { startTestServer } from '../../server/testing/index.js';
import { eventBody } from '../../src/api/wire.js';
import { A, BOX, phonesAt } from '../cases/support.js';
import { enrolPhone, perform } from '../support/operator.js';
import { PIN } from '../support/phone.js';

const PAGE = readFileSync(
  new URL('../../docs/api.md', import.meta.url),
  'utf8',
);

const VARIABLE = /{{(\w+)}}/g;
const ANY_CLIENTS_HEADERS = /^(Accept|Content-Length|User-Agent)/i;

/** The page's `http` blocks, in which each request is followed by its reply. */
const messages = () =>
  Array.from(PAGE.matchAll(/^```http\n(.*?)\n```/gms), ([, text]) => {
    const [head, body] = text.split('\n\n');
    const [firstLine, ...headers] = head.split('\n');
    return {
      firstLine,
      headers: headers.map(header => header.split(': ')),
      body,
    };
  });

/** A `{{name}}` takes the value that it first stands for, and must then keep it. */
function assertShown(actual, shown, values, where) {
  const [, name] = /^{{(\w+)}}$/.exec(shown) ?? [];
  if (name) {
    assert.equal(typeof actual, 'string', where);
    assert.equal(actual, (values[name] ??= actual), where);
  } else if (shown === '…') {
    assert.equal(typeof actual, 'string', where);
  } else if (Array.isArray(shown) && shown.length > 0) {
    shown.forEach((one, at) => assertShown(actual[at], one, values, where));
  } else if (shown?.constructor === Object) {
    assert.deepEqual(Object.keys(actual).sort(), Object.keys(shown).sort());
    for (const [field, value] of Object.entries(shown)) {
      assertShown(actual[field], value, values, `${where} ${field}`);
    }
  } else {
    assert.deepEqual(actual, shown, `${where} is ${JSON.stringify(actual)}`);
  }
}

test('each example gets the reply that the page shows', async t => {
  const { url, demo, close } = await startTestServer();
  t.after(close);
  const { invitationCode, password } = demo.operators[0];
  const values = {
    invitationCode,
    password,
    adminPassword: demo.admin.password,
  };
  const filled = text => text?.replace(VARIABLE, (_, name) => values[name]);

  const pending = messages();
  assert.ok(pending.length > 0);
  while (pending.length > 0) {
    const [request, shown] = pending.splice(0, 2);
    const [method, path] = request.firstLine.split(' ');
    const reply = await fetch(url + filled(path), {
      method,
      headers: [
        ...request.headers.map(header => header.map(filled)),
        ...(request.body ? [['Content-Type', 'application/json']] : []),
      ],
      body: filled(request.body),
    });
    const text = await reply.text();
    assert.equal(String(reply.status), shown.firstLine, `${path}: ${text}`);
    for (const [name, value] of shown.headers) {
      assertShown(reply.headers.get(name), value, values, `${path} ${name}`);
    }
    const parsed = json => JSON.parse(json || 'null');
    assertShown(parsed(text), parsed(shown.body), values, path);
  }
});

/** The names that are written as code in the first section that has `text`. */
function namesBeside(text) {
  const section = PAGE.split(/^(?=## )/m).find(one => one.includes(text));
  assert.ok(section, `The page lacks ${text}`);
  return new Set(
    section
      .match(/```.*?```|`.*?`/gs)
      .join()
      .match(/[\w-]+/g),
  );
}

function assertDescribed(text, names) {
  const described = namesBeside(text);
  const lacking = names.filter(name => !described.has(name));
  assert.deepEqual(lacking, [], `Beside ${text}, the page lacks ${lacking}`);
}

/** What `pick` gives for each object within a value, at any depth. */
const within = (value, pick) =>
  value && typeof value === 'object'
    ? [
        ...(Array.isArray(value) ? [] : pick(value)),
        ...Object.values(value).flatMap(inner => within(inner, pick)),
      ]
    : [];

/** The routes that a phone may call, from the server's own description. */
const phoneRoutes = ({ app }) =>
  Object.entries(app.swagger().paths)
    .filter(([path]) => !/^\/(admin|epcis|openapi)/.test(path))
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => ({
        route: `${method.toUpperCase()} ${path}`,
        operation,
      })),
    );

test("the page has every field that the phone's routes take or give", async t => {
  const { server } = await phonesAt(t);
  for (const { route, operation } of phoneRoutes(server)) {
    const { parameters = [], requestBody, responses } = operation;
    assertDescribed(`\`${route}`, [
      ...parameters.map(({ name }) => name),
      ...within([requestBody, responses[200]], ({ properties = {} }) =>
        Object.keys(properties),
      ),
    ]);
  }
});

test('the page has every route, field and header that a phone sends', async t => {
  const phones = await phonesAt(t);
  const { server, now } = phones;
  const sent = [];
  function send(request) {
    sent.push(request);
    return axios.getAdapter('http')(request);
  }
  const phone = await enrolPhone(server, 0, { now, send });
  phones.push(phone);

  const packing = await perform(phone, 'aggregation', [BOX, A]);
  await perform(phone, 'inventory', [A]);
  await phone.sync.sync();
  phones.wait(ACCESS_TOKEN_LIFE_MS);
  await phone.events.siteCounts();
  await phone.sync.sendDiagnostics();
  await phone.session.signOut();
  await phone.session.signIn(server.demo.operators[0]);
  await phone.session.setPin(PIN);
  await phone.sync.sync();

  const routeOf = ({ method, url }) => `${method.toUpperCase()} ${url}`;
  assert.deepEqual(
    new Set([...sent.map(routeOf), 'GET /ws']),
    new Set(phoneRoutes(server).map(({ route }) => route)),
  );
  for (const request of sent) {
    const { headers, params, data = 'null' } = request;
    const body =
      data instanceof FormData ? Object.fromEntries(data) : JSON.parse(data);
    assertDescribed(
      `\`${routeOf(request)}`,
      within([params, body], Object.keys),
    );
    assertDescribed(
      '## Headers',
      Object.keys(headers).filter(name => !ANY_CLIENTS_HEADERS.test(name)),
    );
  }

  // JSON leaves out the fields for which these events had no value.
  const everyField = eventBody({
    event: packing,
    codes: [{ key: A, scannedAt: now() }],
    device: {},
    prefixes: [],
  });
  assertDescribed('`POST /events', within(everyField, Object.keys));
});
