import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sscc } from '../../server/ledger/testing/events.js';
import { inviteOperator } from '../../server/testing/index.js';
import { perform, scan } from '../support/operator.js';
import {
  A,
  B,
  BOX,
  C,
  D,
  DISTRIBUTION,
  OTHER_BOX,
  statesOf,
  syncAll,
  unawareOf,
} from './support.js';

const statusOf = async (phone, id) => (await phone.events.detail(id)).status;

for (const [how, putBack] of [
  ['Undo', phone => phone.draft.undoRemove()],
  ['a scan', phone => scan(phone, A)],
]) {
  test(`${how} brings back a code that has shipped since its receipt failed`, async t => {
    const [phone] = await unawareOf(t, D);
    const { id } = await perform(phone, 'receipt', [A, B, D]);
    await perform(phone, 'shipment', [A]);
    await syncAll(phone);
    await phone.draft.open(id);
    await phone.draft.remove(A);
    await putBack(phone);
    assert.deepEqual(phone.draft.rows.map(row => row.key).sort(), [A, B, D]);
  });
}

test('a parent cannot be replaced by one that has moved since', async t => {
  const [phone] = await unawareOf(t, BOX);
  const { id } = await perform(phone, 'aggregation', [BOX, A, B]);
  await perform(phone, 'aggregation', [OTHER_BOX, C]);
  await perform(phone, 'shipment', [OTHER_BOX]);
  await syncAll(phone);
  await phone.draft.open(id);
  await phone.draft.replaceParent();
  assert.equal((await scan(phone, OTHER_BOX)).reason, 'moved_since');
  assert.equal((await scan(phone, sscc(3))).outcome, 'accept');
});

test('an aggregation into a destroyed parent syncs once it is emptied', async t => {
  const [phone] = await unawareOf(t, BOX);
  const { id } = await perform(phone, 'aggregation', [BOX, A]);
  await syncAll(phone);
  await phone.draft.open(id);
  assert.equal(phone.draft.parent.problem, 'destroyed');
  await phone.draft.remove(A);
  assert.deepEqual((await phone.draft.review()).problems, []);
  await phone.draft.confirm();
  await syncAll(phone);
  assert.equal(await statusOf(phone, id), 'synced');
});

test('an edit that a kill cut short shows in stock and in the count', async t => {
  const [phone] = await unawareOf(t, D);
  const { id } = await perform(phone, 'receipt', [A, B, D]);
  await syncAll(phone);
  await phone.draft.open(id);
  await phone.draft.remove(A);
  await phone.restart();
  assert.equal((await phone.events.detail(id)).codeCount, 2);
  assert.deepEqual(await statesOf(phone, A, B), [undefined, 'inStock']);
});

test('an event that fails after the phone has moved can still be mended', async t => {
  const phones = await unawareOf(t, D);
  const [phone, other] = phones;
  const { server } = phones;
  const { id } = await perform(phone, 'receipt', [A, D]);
  await phone.session.signOut();
  phone.setOnline(true);
  await phone.enrol({
    ...server.demo.operators[DISTRIBUTION],
    server: server.url,
    invitationCode: await inviteOperator(server, DISTRIBUTION),
  });
  assert.equal(await statusOf(phone, id), 'failed');
  await phone.draft.open(id);
  await phone.draft.remove(D);
  await phone.draft.confirm();
  await syncAll(phone, other);
  assert.deepEqual(await statesOf(other, A), ['inStock']);
  assert.deepEqual(await statesOf(phone, A), [undefined]);
});

test('a receipt left failed for months does not bring back what has shipped', async t => {
  const phones = await unawareOf(t, D);
  const [phone, other] = phones;
  await perform(phone, 'receipt', [A, D]);
  await perform(phone, 'shipment', [A]);
  await phones.idle(14);
  await perform(other, 'receipt', [C]);
  await syncAll(other, phone);
  assert.deepEqual(await statesOf(phone, A), ['shipped']);
});
