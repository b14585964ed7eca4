import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { MAX_CODES_PER_EVENT } from '../../core/index.js';
import { MAX_SPREADSHEET_BYTES } from '../../core/spreadsheets.js';
import { addEpcisToken } from '../../server/company/epcisTokens.js';
import { assertRefused, openSocket } from '../../server/testing/index.js';
import { signInAdministrator } from './support/administrator.js';
import { beginRequest, enrolClient, send } from './support/client.js';
import { createDeployment } from './support/deployment.js';
import { BOUNDED } from './support/dock.js';
import { sized } from './support/size.js';

const HEAP_MIB = 256;
const MULTIPART = 'multipart/form-data; boundary=b';
const FILE_PART =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
const EPCIS_FILE = /(capture|deliveries\/import)$/;
const MESSAGE_TOO_BIG = 1009;

function* endless(start) {
  yield start;
  for (const filler = Buffer.alloc(2 ** 16, ' '); ;) {
    yield filler;
  }
}

/** Only an early reply can end these: one never sends its body, one never stops. */
const OVERSIZED = {
  declared(url, options) {
    const headers = { 'content-length': 2 ** 30 };
    const begun = beginRequest(url, { ...options, headers });
    begun.request.flushHeaders();
    return begun;
  },
  endless(url, options, start = ' ') {
    const headers = { 'transfer-encoding': 'chunked' };
    const begun = beginRequest(url, { ...options, headers });
    Readable.from(endless(start)).pipe(begun.request);
    return begun;
  },
};

async function assertTooLarge({ request, reply }) {
  assertRefused(await reply, 413, 'too_large');
  request.destroy();
}

/** `[url, options]` for each call in the server's description that takes a body. */
async function callsWithBodies({ url }, tokens) {
  const { paths } = await (await fetch(`${url}/openapi.json`)).json();
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods)
      .filter(([method]) => !['get', 'options'].includes(method))
      .map(([method, { security }]) => [
        url + path.replace(/\{\w+\}/g, 'x'),
        { method, token: tokens[Object.keys(security[0] ?? {})] },
      ]),
  );
}

async function addPartnerToken(app) {
  const { id: partnerId, tenantId } = await app.db
    .selectFrom('partners')
    .selectAll()
    .executeTakeFirstOrThrow();
  return (await addEpcisToken(app, tenantId, { name: 'x', partnerId })).token;
}

test(
  `oversized input is refused within a ${HEAP_MIB} MiB heap`,
  BOUNDED,
  async t => {
    const deployment = await createDeployment(t);
    const server = await deployment.serve({ heapMiB: HEAP_MIB });
    const { token, upload, receiptOf } = await enrolClient(deployment, server);
    const admin = await signInAdministrator(t, deployment, server.url);
    const calls = await callsWithBodies(server, {
      operator: token,
      admin: admin.token,
      partner: await deployment.inspect(addPartnerToken),
    });
    const imports = calls
      .map(([url]) => url)
      .filter(url => url.endsWith('/import') && !url.includes('/deliver'));
    const asCsv = { token: admin.token, type: 'text/csv' };

    await t.test('on every route that takes a body', async () => {
      assert.ok(calls.length > 20 && imports.length > 1);
      for (const call of [...calls, ...imports.map(url => [url, asCsv])]) {
        await assertTooLarge(OVERSIZED.declared(...call));
        // Half a gigabyte of a supplier's file goes to disk before it is refused.
        if (sized(!EPCIS_FILE.test(call[0]), true)) {
          await assertTooLarge(OVERSIZED.endless(...call));
        }
      }
    });

    await t.test('diagnostics, in the file or around it', async () => {
      const call = [`${server.url}/diagnostics`, { token, type: MULTIPART }];
      await assertTooLarge(OVERSIZED.declared(...call));
      await assertTooLarge(OVERSIZED.endless(...call, FILE_PART));
      await assertTooLarge(OVERSIZED.endless(...call));
    });

    await t.test(
      'a sender that reads only after sending still hears it',
      async () => {
        const { request, reply } = beginRequest(imports[0], asCsv);
        await new Promise(resolve =>
          request.end(Buffer.alloc(2 * MAX_SPREADSHEET_BYTES), resolve),
        );
        await assertTooLarge({ request, reply });
      },
    );

    await t.test('events that would swell when read', async () => {
      for (const swollen of [
        `{"codes":[${'{},'.repeat(20e6)}{}]}`,
        `{"codes":[${'0,'.repeat(30e6)}0]}`,
        '['.repeat(30e6) + ']'.repeat(30e6),
      ]) {
        assert.equal(await upload(swollen), 413);
      }
      assert.equal(await upload(receiptOf(MAX_CODES_PER_EVENT + 1)), 422);
    });

    await t.test('CSV files that would swell when read', async () => {
      const header = 'gtin,name,op,location,quantity,list\n';
      for (const url of imports) {
        for (const [start, filler] of [
          ['', ','],
          [header, '\n'],
          [header, '"'],
          [header, 'x\n'],
        ]) {
          const file = start.padEnd(
            sized(50000, MAX_SPREADSHEET_BYTES),
            filler,
          );
          assertRefused(await send(url, file, asCsv), 422, 'csv_invalid');
        }
      }
    });

    await t.test('headers, addresses and socket messages', async () => {
      const long = 'x'.repeat(20000);
      for (const reply of [
        await send(`${server.url}/login`, '{}', { token: long }),
        await send(`${server.url}/ws?token=${long}`, '', { method: 'GET' }),
      ]) {
        assertRefused(reply, 431, 'too_large');
      }
      // The first part of a message that is never finished.
      const { socket, closed } = await openSocket(server, token);
      socket.send(long, { fin: false });
      assert.equal(await closed, MESSAGE_TOO_BIG);
    });

    assert.equal(await upload(receiptOf(1)), 200);
    const { peakMiB } = await server.stop();
    t.diagnostic(`${calls.length} routes; peak server memory ${peakMiB} MiB`);
  },
);
