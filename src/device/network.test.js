import { setNetwork } from '../../test/jest/system.js';
import { watchNetwork } from './network';

const settle = () => new Promise(setImmediate);

test('reports each change of connection, and probes no address', async () => {
  const probe = jest.spyOn(global, 'fetch').mockRejectedValue(new Error());
  const listener = jest.fn();
  const stop = watchNetwork(listener);
  await settle();

  setNetwork({ type: 'wifi', isConnected: true, details: { strength: 40 } });
  setNetwork({ type: 'none', isConnected: false });
  setNetwork({ type: 'cellular', isConnected: true });
  // A warehouse network need not reach the internet.
  setNetwork({ type: 'wifi', isConnected: true, isInternetReachable: false });
  stop();
  setNetwork({ type: 'none', isConnected: false });
  await settle();

  expect(listener.mock.calls.flat()).toEqual([true, false, true, true]);
  expect(probe).not.toHaveBeenCalled();
});
