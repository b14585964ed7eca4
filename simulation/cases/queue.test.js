import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateConfig } from '../../server/company/config.js';
import { item } from '../../server/ledger/testing/events.js';
import { perform } from '../support/operator.js';
import { phonesAt, WAREHOUSE } from './support.js';

test('a large event is not uploaded until the server answers', async t => {
  const phones = await phonesAt(t, WAREHOUSE);
  const [phone] = phones;
  const { app, demo } = phones.server;
  await updateConfig(app, demo.tenantId, { maxUnitsPerEvent: 2000 });
  const keys = Array.from({ length: 2000 }, (_, serial) => item(serial));
  let isDown = false;
  let uploads = 0;
  phone.intercept = (config, send) => {
    uploads += Number(config.url === '/events');
    return isDown ? Promise.reject(new Error('Network Error')) : send(config);
  };
  await perform(phone, 'receipt', [item('FIRST')]);
  await phone.sync.sync();

  isDown = true;
  await perform(phone, 'receipt', keys);
  await phone.sync.sync();
  assert.deepEqual([uploads, phone.events.pendingCount], [1, 1]);

  isDown = false;
  await phone.sync.sync();
  assert.deepEqual([uploads, phone.events.pendingCount], [2, 0]);
});
