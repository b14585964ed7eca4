import { AI_TABLE } from './aiTable.js';
import { ruleAt, RULES } from './identifiers.js';
import { LINTERS } from './linters.js';

const components = AI_TABLE.flatMap(entry => entry.components);

test('all 541 AIs are known, and none is the start of another', () => {
  const ais = [...RULES.keys()];
  expect(ais).toHaveLength(541);
  expect(ais.map(ai => ruleAt(`${ai}0000`, 0).ai)).toEqual(ais);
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

test('every AI that another excludes is among its excluded families', () => {
  const missed = [...RULES.values()].flatMap(rule =>
    [...rule.excludes].filter(
      // eslint-disable-next-line no-bitwise
      ai => RULES.has(ai) && !(RULES.get(ai).family & rule.excludedFamilies),
    ),
  );
  expect(missed).toEqual([]);
});
