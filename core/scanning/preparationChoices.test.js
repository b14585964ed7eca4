import { counterpartChoices, quantityFrom } from './preparation.js';

test.each(['2.5', '2,5', '1.000', '-3', '1e3', '2 5', ''])(
  '"%s" is no quantity',
  text => {
    expect(quantityFrom(text)).toBeNull();
  },
);

test('a quantity may have spaces around it', () => {
  expect(quantityFrom(' 25 ')).toBe(25);
});

test('recent counterparts come first and once, and this site never', () => {
  const place = gln => ({ gln, name: `Name ${gln}` });
  expect(
    counterpartChoices({
      siteGln: 'here',
      locations: ['here', 'there'].map(place),
      partners: ['a', 'b'].map(place),
      recent: ['b', 'typed', 'here'],
    }),
  ).toEqual([
    { ...place('b'), kind: 'recent' },
    { gln: 'typed', kind: 'recent' },
    { ...place('there'), kind: 'site' },
    { ...place('a'), kind: 'partner' },
  ]);
});
