import { setAppState } from '../../test/jest/system.js';
import { watchForeground } from './foreground';

test('a system prompt over the app does not count as leaving it', () => {
  const listener = jest.fn();
  const stop = watchForeground(listener);
  ['inactive', 'background', 'active'].forEach(state => setAppState(state));
  stop();
  setAppState('background');
  expect(listener.mock.calls.flat()).toEqual([false, true]);
});
