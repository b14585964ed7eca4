import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { withStore } from '../../server/commands/store.js';
import {
  assertRefused,
  isPostgres,
  inviteOperator,
  startTestServer,
} from '../../server/testing/index.js';
import { begin, scan } from '../support/operator.js';
import { signInAdministrator } from './support/administrator.js';
import { send } from './support/client.js';
import { createCrew } from './support/crew.js';
import { BOUNDED } from './support/dock.js';
import { seesFailure, watchRequests } from './support/requests.js';

// SQLite raises a limit that is too low to the file's present size.
const FULL = 'pragma max_page_count = 1';
const ROOMY = 'pragma max_page_count = 1000000';

const skip = isPostgres && "PostgreSQL's disk cannot be filled from here";

/** The server runs in this process, since the limit belongs to its connection. */
async function onePhone(t) {
  const server = await startTestServer();
  const crew = createCrew(t, {
    inspect: work => withStore(server.store, work),
    enrolment: async () => ({
      ...server.demo.operators[0],
      invitationCode: await inviteOperator(server, 0),
    }),
  });
  t.after(server.close);
  return { server, crew, phone: await crew.enrol(server.url) };
}

test(
  'a full server takes no event or file until it has room',
  { ...BOUNDED, skip },
  async t => {
    const { server, crew, phone } = await onePhone(t);
    const administrator = await signInAdministrator(t, server, server.url);
    await sql.raw(FULL).execute(server.app.db);
    const requests = watchRequests([phone]);
    await crew.receive(phone, 500);
    await seesFailure(requests, '/events', '503');
    assert.equal(phone.events.pendingCount, 1);
    await crew.blunder(phone, administrator);
    const file = await crew.takeDelivery(phone, administrator, 2000);
    const reply = await send(
      `${server.url}/admin/api/deliveries/import`,
      file,
      { token: administrator.token, type: 'application/xml' },
    );
    assertRefused(reply, 503, 'unavailable');
    await sql.raw(ROOMY).execute(server.app.db);
    await crew.assertSettles();
  },
);

test(
  'a full phone refuses what it cannot store, and keeps the rest',
  BOUNDED,
  async t => {
    const { crew, phone } = await onePhone(t);
    const [{ database }] = phone.databases.values();
    await begin(phone, 'receipt');
    const { id } = phone.draft.event;
    database.exec(FULL);
    const accepted = [];
    const refused = [];
    for (const key of crew.freshKeys(200)) {
      const { reason } = await scan(phone, key);
      (reason === 'not_stored' ? refused : accepted).push(key);
    }
    assert.ok(accepted.length > 0 && refused.length > 0);
    assert.equal(phone.draft.count, accepted.length);

    await phone.restart();
    await phone.draft.open(id);
    assert.equal(phone.draft.count, accepted.length);
    database.exec(ROOMY);
    for (const key of refused) {
      await scan(phone, key);
    }
    await phone.draft.confirm();
    crew.noteReceipt(id, [...accepted, ...refused]);
    await crew.assertSettles();
  },
);
