import { OPERATIONS } from '../../core/index.js';
import { PARTNER_GLN } from '../../server/ledger/testing/events.js';
import { inviteOperator } from '../../server/testing/index.js';
import { createPhone } from './phone.js';

/** A phone enrolled for a sample operator. `options` are `createPhone`'s. */
export async function enrolPhone(server, index, options) {
  return createPhone(options).enrol({
    ...server.demo.operators[index],
    server: server.url,
    invitationCode: await inviteOperator(server, index),
  });
}

/** Resolves once a store's state passes `test`. */
export const until = (store, test) =>
  new Promise(resolve => {
    const check = state => test(state) && (stop(), resolve(state));
    const stop = store.subscribe(check);
    check(store.getState());
  });

/** Goes through Preparation. `to` is the counterpart's GLN. */
export async function begin(phone, op, { to = PARTNER_GLN, pickLines } = {}) {
  await phone.draft.begin(op);
  await until(phone.app.useDraft, draft => draft.ready);
  if (OPERATIONS[op].counterpart) {
    await phone.draft.update({ counterpartGln: to });
  }
  if (pickLines) {
    await phone.draft.setPickLines(pickLines);
  }
}

/** A read from a hardware scanner, which is judged every time. */
export const scan = (phone, text) =>
  phone.draft.scan({ text, source: 'scanner' });

/** A whole event, its parent first among `keys`. Resolves to the saved event. */
export async function perform(phone, op, keys, options = {}) {
  await begin(phone, op, options);
  // A scanner that sends separators is believed about serials such as 1101.
  await Promise.all(keys.map(key => scan(phone, `${key}\u001d`)));
  if (options.allChildren) {
    await phone.draft.setAllChildren(true);
  }
  return phone.draft.confirm();
}

/** Every entry that the phone shows, by key. */
export async function shownStock(phone) {
  const rows = await phone.app
    .workspace()
    .stock.byKeyPrefix('0', { limit: Number.MAX_SAFE_INTEGER });
  return new Map(rows.map(row => [row.key, row]));
}
