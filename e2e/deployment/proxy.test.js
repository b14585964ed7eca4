import assert from 'node:assert/strict';
import { test } from 'node:test';
import { manyProducts } from '../../server/admin/testing/spreadsheets.js';
import { LISTENING, startSct } from '../../server/testing/commandLine.js';
import { isPostgres, startTestServer } from '../../server/testing/index.js';
import { openConsole } from '../console/support/console.js';
import { closingAfter } from '../support/closing.js';
import {
  eventually,
  FACTORY,
  item,
  openPhone,
  operatorOf,
  say,
} from '../support/index.js';
import { startNginx } from './support/nginx.js';

test(
  'the console and a phone work on PostgreSQL behind an HTTPS proxy',
  { skip: !isPostgres && 'needs TEST_DATABASE_URL, nginx and openssl' },
  async t => {
    const closedAfter = closingAfter(t);
    const { store, demo } = closedAfter(await startTestServer());
    const sct = startSct(
      store,
      'serve',
      '--behind-proxy',
      '--host',
      '127.0.0.1',
      '--port',
      '0',
    );
    closedAfter({ close: sct.stop });
    const proxy = closedAfter(await startNginx(await sct.printed(LISTENING)));

    const admin = closedAfter(await openConsole(proxy.url, proxy.browser));
    const page = await admin.page.reload();
    assert.match(
      await page.headerValue('strict-transport-security'),
      /max-age/,
    );
    await admin.signIn(demo.admin);

    const phone = closedAfter(await openPhone(proxy.url, proxy.browser));
    const operator = operatorOf(phone);
    const frames = [];
    phone.page.on('websocket', socket =>
      socket.on('framereceived', ({ payload }) =>
        frames.push(`${new URL(socket.url()).protocol} ${payload}`),
      ),
    );
    await operator.enrol(demo.operators[0]);
    await operator.start('receipt', { from: FACTORY });
    await operator.scan(item('A1'), item('A2'));
    await operator.finish();
    await operator.confirm();
    await operator.seesSynced();
    await admin.open('Stock');
    await admin.row('(21)A2').waitFor();

    await admin.open('Settings');
    await admin.submit({ Destruction: false }, admin.page);
    await operator.button(say('op.destruction')).waitFor({ state: 'detached' });
    assert.match(frames.join('\n'), /^wss: .*config\.changed/m);

    // The proxy logs a socket once it has closed.
    await phone.page.goto('about:blank');
    await eventually(async () =>
      assert.match(await proxy.accessLog(), /"GET \/ws" 101/),
    );
    assert.doesNotMatch(await proxy.accessLog(), /token=/);

    // Larger than nginx takes by default.
    await admin.open('Products');
    await admin.button('Import').click();
    await admin.submit({ File: { file: manyProducts(30000) } });
    await admin.sees('30,000 added');
  },
);
