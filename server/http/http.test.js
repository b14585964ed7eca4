import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import WebSocket from 'ws';
import {
  assertRefused,
  call,
  enrolOperator,
  openSocket,
  signInAdmin,
  startTestServer,
} from '../testing/index.js';

let server;
let pagesDir;
let logged = '';
before(async () => {
  pagesDir = await mkdtemp(join(tmpdir(), 'sct-pages-'));
  for (const page of ['app', 'admin']) {
    await mkdir(join(pagesDir, page));
    await writeFile(join(pagesDir, page, 'index.html'), page);
  }
  await writeFile(join(pagesDir, 'app', 'reader.wasm'), '');
  await writeFile(join(pagesDir, 'outside.txt'), 'outside');
  const stream = { write: line => (logged += line) };
  server = await startTestServer({
    pagesDir,
    log: { level: 'debug', stream },
    prepare(app) {
      app.post('/echo', async ({ body }) => body);
      app.get('/fault', async () => {
        throw new Error('a detail for the log');
      });
    },
  });
});
after(async () => {
  await server.close();
  await rm(pagesDir, { recursive: true });
});

const get = url => call(server, 'GET', url);
const post = (url, body, type = 'application/json') =>
  call(server, 'POST', url, { body, headers: { 'content-type': type } });
const rawSocket = ({ url }) => connect(new URL(url).port, '127.0.0.1');

test('a body is checked without coercion, and the field is named', async () => {
  const body = { username: 'a', password: 'b' };
  for (const [deviceId, sentence] of [
    [undefined, '"deviceId" is missing.'],
    [7, '"deviceId" must be of type string.'],
    [['a'], '"deviceId" must be of type string.'],
  ]) {
    const reply = await post('/login', { ...body, deviceId });
    assertRefused(reply, 400, 'bad_request');
    assert.equal(reply.body.error, sentence);
  }
});

test('every kind of error is a code and a sentence', async () => {
  assertRefused(await get('/nothing'), 404, 'not_found');
  assertRefused(await get('/admin/api/nothing'), 404, 'not_found');
  assertRefused(await get('/app/%E0%A4%A'), 400, 'bad_request');
  for (const body of ['{', '', '{"__proto__":{}}']) {
    assertRefused(await post('/login', body), 400, 'bad_request');
  }
  assertRefused(await post('/login', 'a', 'text/xml'), 415, 'unsupported_type');
  assertRefused(await post('/login', ' '.repeat(9000)), 413, 'too_large');
  const reply = await text(rawSocket(server).end('nonsense\r\n\r\n'));
  assert.match(reply, /^HTTP\/1.1 400 .*\{"code":"bad_request","error":/s);
});

test("a fault's details go to the log, not to the caller", async () => {
  const reply = await get('/fault');
  assertRefused(reply, 500, 'internal');
  assert.doesNotMatch(reply.body.error, /a detail/);
  assert.match(logged, /a detail for the log/);
});

test('NUL is refused, and half of a surrogate pair is replaced', async () => {
  assertRefused(await post('/echo', { a: [{ b: '\0' }] }), 400, 'bad_request');
  assertRefused(await get('/health?a=%00'), 400, 'bad_request');
  const { body } = await post(
    '/echo',
    '["a\\ud83d","\\ud83d\\ude00","\\\\u0000"]',
  );
  assert.deepEqual(body, ['a\ufffd', '😀', '\\u0000']);
});

test('pages are served with safe headers, and nothing beside them is', async () => {
  for (const page of ['app', 'admin']) {
    const { body, headers } = await get(`/${page}/`);
    assert.equal(body, page);
    assert.match(headers['content-security-policy'], /frame-ancestors 'none'/);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal((await get(`/${page}`)).headers.location, `/${page}/`);
  }
  const wasm = await get('/app/reader.wasm');
  assert.equal(wasm.headers['content-type'], 'application/wasm');
  for (const url of ['/app/..%2Foutside.txt', '/outside.txt', '/labels']) {
    assert.ok([403, 404].includes((await get(url)).status), url);
  }
});

test('the log is JSON lines with no token, code or password', async () => {
  const { accessToken, refreshToken } = await enrolOperator(server, 0);
  const { token } = await signInAdmin(server);
  const { password, invitationCode } = server.demo.operators[0];
  await post('/refresh', { refreshToken });
  await post('/enrol', `{"password":"${password}","c":"${invitationCode}"`);
  await call(server, 'GET', '/admin/api/me', { token });
  await (await openSocket(server, accessToken)).drain();
  await get(`/nothing?token=${accessToken}`);
  await get(`/%zz?token=${accessToken}`);
  const stray = `${server.url.replace('http', 'ws')}/health?token=${accessToken}`;
  await once(new WebSocket(stray), 'close');

  const lines = logged
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  assert.ok(lines.some(line => line.req?.path === '/ws'));
  const secrets = [accessToken, refreshToken, token, password, invitationCode];
  assert.deepEqual(
    secrets.filter(secret => logged.includes(secret)),
    [],
  );
});

test('closing finishes a request under way and ends every connection', async () => {
  const closing = await startTestServer();
  const { accessToken, refreshToken } = await enrolOperator(closing, 0);
  const phone = await openSocket(closing, accessToken);
  const spare = text(rawSocket(closing));
  const body = JSON.stringify({ refreshToken });
  const busy = rawSocket(closing);
  busy.write(
    `POST /refresh HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n`,
  );
  await once(closing.app.server, 'request');
  const closed = closing.close();
  await Promise.all([phone.closed, spare]);
  busy.write(body);
  assert.match(await text(busy), /^HTTP\/1.1 200 .*accessToken/s);
  await closed;
});
