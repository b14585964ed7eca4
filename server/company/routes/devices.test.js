import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  answers,
  startBusyServer,
} from '../../../test/fixtures/support/busy.js';
import { call } from '../../testing/index.js';

test('phones that enrolled under 0.2.0 name their operators', async t => {
  const server = await startBusyServer(t);
  const [{ adminToken: token, sites }] = answers.companies;
  const { body } = await call(server, 'GET', '/admin/api/devices', { token });
  for (const { session } of sites) {
    const { userNames } = body.find(({ id }) => id === session.device.id);
    assert.deepEqual(userNames, [session.user.name]);
  }
});
