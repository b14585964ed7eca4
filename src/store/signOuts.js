import { createInOrder } from '../../core/index.js';
import { backoffMs } from '../api/backoff.js';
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
  let failures = 0;
  let cancelRetry;

  const read = async () => (await waiting.read()) ?? [];
  const change = edit => inOrder(async () => waiting.write(edit(await read())));

  async function sendOne({ server, refreshToken }) {
    await logout(createClient({ ...device, server }), refreshToken);
    await change(list =>
      list.filter(other => other.refreshToken !== refreshToken),
    );
  }

  const send = coalesce(async () => {
    cancelRetry?.();
    try {
      await Promise.all((await read()).map(sendOne));
      failures = 0;
    } catch {
      cancelRetry = device.after(backoffMs(failures++), send);
    }
  });

  device.watchNetwork(isConnected => isConnected && send());

  return {
    send,

    /** Stores the session's end, for `send` to deliver. */
    add: ({ server, tokens: { refreshToken } }) =>
      change(list => [...list, { server, refreshToken }].slice(-MAX_WAITING)),
  };
}
