import assert from 'node:assert/strict';
import { keyFromUri } from '../../core/index.js';
import { call } from '../../server/testing/index.js';

/** Posts an event that must be accepted, and gives the reply. */
export async function upload(server, { accessToken: token }, body) {
  const reply = await call(server, 'POST', '/events', { token, body });
  assert.equal(reply.status, 200, reply.body.error);
  return reply.body;
}

/** All pages of a pull: its `entries` by key, and the `cursor` for the next. */
export async function pullStock(server, { accessToken: token }, cursor = '') {
  const entries = new Map();
  for (let more = true; more;) {
    const url = `/stock${cursor && `?${new URLSearchParams({ cursor })}`}`;
    const { status, body } = await call(server, 'GET', url, { token });
    assert.equal(status, 200, body.error);
    for (const entry of body.entries) {
      const parentKey = entry.parentCode && keyFromUri(entry.parentCode);
      entries.set(keyFromUri(entry.code), { ...entry, parentKey });
    }
    ({ cursor, more } = body);
  }
  return { entries, cursor };
}

/** The ids of the events that the console lists for a code, oldest first. */
export async function historyOf(admin, code) {
  const query = new URLSearchParams({ code });
  const { events } = await admin.ok('GET', `/history?${query}`);
  return events.map(event => event.id);
}
