import { createInOrder } from '../../core/index.js';
import { logout } from '../api/calls.js';
import { createClient } from '../api/client.js';
import { coalesce } from './coalesce.js';
import { saved } from './saved.js';

// Bounds the list where a server has gone for good.
const MAX_WAITING = 20;

/** Ends sessions on their server, however long it takes to reach it. */
export function createSignOuts(device) {
  const waiting = saved(device.storage, 'signOuts');
  const inOrder = createInOrder();

  const read = async () => (await waiting.read()) ?? [];
  const change = edit => inOrder(async () => waiting.write(edit(await read())));

  async function sendOne({ server, refreshToken }) {
    await logout(createClient({ ...device, server }), refreshToken);
    await change(list =>
      list.filter(other => other.refreshToken !== refreshToken),
    );
  }

  // What fails waits for the next start, sign-in, connection or return to the app.
  const sendAll = coalesce(async () =>
    Promise.all((await read()).map(sendOne)),
  );
  const send = () => sendAll().catch(() => {});

  device.watchNetwork(isConnected => isConnected && send());
  device.watchForeground(isActive => isActive && send());

  return {
    send,

    /** Stores the session's end, for `send` to deliver. */
    add: ({ server, tokens: { refreshToken } }) =>
      change(list => [...list, { server, refreshToken }].slice(-MAX_WAITING)),
  };
}
