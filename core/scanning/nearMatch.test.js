import { nearMatchesAmong } from '../index.js';
import { item, SOAP } from '../testing/goods.js';

const IN_STOCK = item('aY7Z');
const matchOf = key => nearMatchesAmong([key], [item('B'), IN_STOCK]).get(key);

test.each([
  ['Caps Lock', 'Ay7z'],
  ['a German layout', 'aZ7Y'],
  ['both', 'Az7y'],
])('a serial changed by %s finds the one in stock', (_, serial) => {
  expect(matchOf(item(serial))).toBe(IN_STOCK);
});

test.each([
  ['the serial itself', IN_STOCK],
  ['another digit', item('aY8Z')],
  ['a leading zero', item('0aY7Z')],
  ['another product', item('Ay7z', SOAP)],
])('%s is no near match', (_, key) => {
  expect(matchOf(key)).toBeUndefined();
});
