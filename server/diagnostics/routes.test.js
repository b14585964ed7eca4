import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { MAX_DIAGNOSTICS_BYTES } from '../../core/limits.js';
import {
  assertRefused,
  call,
  enrolOperator,
  startTestServer,
} from '../testing/index.js';
import { uploadDiagnostics, zipOfSize } from '../testing/upload.js';
import { KEPT_PER_DEVICE } from './phoneRoutes.js';

let server;
let token;
let time = Date.now();
before(async () => {
  server = await startTestServer({ now: () => time++ });
  token = (await enrolOperator(server, 0)).accessToken;
});
after(() => server.close());

const stored = () =>
  server.app.db
    .selectFrom('diagnostics')
    .selectAll()
    .orderBy('createdAt')
    .execute();

const postRaw = (body, type, headers) =>
  call(server, 'POST', '/diagnostics', {
    token,
    body,
    headers: { 'content-type': type, ...headers },
  });

test('an upload that is not one whole zip is refused', async () => {
  const start =
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nPK\x03\x04';
  const replies = [
    await uploadDiagnostics(server, token, 'not a zip'),
    await uploadDiagnostics(server, token, zipOfSize(10), 'other'),
    await postRaw(start, 'multipart/form-data; boundary=b'),
    await postRaw(`${start}\r\n--b--`, 'multipart/form-data'),
    await postRaw('', 'multipart/form-data; boundary=b'),
    await postRaw('{}', 'application/json'),
  ];
  replies.forEach(reply => assertRefused(reply, 400, 'bad_request'));
  assert.deepEqual(await stored(), []);
});

test('an upload over the limit is refused, unread if its length says so', async () => {
  const oneOver = zipOfSize(MAX_DIAGNOSTICS_BYTES + 1);
  assertRefused(
    await uploadDiagnostics(server, token, oneOver),
    413,
    'too_large',
  );
  const announced = await postRaw('', 'multipart/form-data; boundary=b', {
    'content-length': String(2 * MAX_DIAGNOSTICS_BYTES),
  });
  assertRefused(announced, 413, 'too_large');
  assert.deepEqual(await stored(), []);
});

test('the latest uploads of each device are kept byte for byte', async () => {
  const other = (await enrolOperator(server, 1)).accessToken;
  const sent = [];
  for (const sender of [other, ...Array(KEPT_PER_DEVICE + 2).fill(token)]) {
    const zip = zipOfSize(100000);
    const { body } = await uploadDiagnostics(server, sender, zip);
    sent.push({ id: body.id, size: zip.length, zip });
  }
  assert.deepEqual(
    (await stored()).map(({ id, size, zip }) => ({ id, size, zip })),
    [sent[0], ...sent.slice(-KEPT_PER_DEVICE)],
  );
});
