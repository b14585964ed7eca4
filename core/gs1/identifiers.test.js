import { AI_TABLE } from './aiTable.js';
import { aiAt, RULES } from './identifiers.js';
import { LINTERS } from './linters.js';

const components = AI_TABLE.flatMap(entry => entry.components);

test('all 541 AIs are known, and none is the start of another', () => {
  const ais = [...RULES.keys()];
  expect(ais).toHaveLength(541);
  expect(ais.map(ai => aiAt(`${ai}0000`, 0))).toEqual(ais);
});

test('the linters are exactly those that the table names', () => {
  const named = new Set(components.flatMap(({ linters = [] }) => linters));
  expect(Object.keys(LINTERS).sort()).toEqual([...named].sort());
});

test('gcppos2 is named only where it cannot fail', () => {
  const doubtful = components.filter(
    ({ linters, charset, min }) =>
      linters?.includes('gcppos2') && (charset !== 'N' || min < 5),
  );
  expect(doubtful).toEqual([]);
});
