import fc from 'fast-check';

const AWKWARD_TEXT = [
  ...['', ' ', '\0', 'a\0b', '\ud83d', 'a\udc00', '😀', '\r\n', '%', '\\'],
  ...["'; --", '__proto__', 'constructor', '..', '{date:[}{seq}', '[]', '{}'],
  ...[
    '-1',
    '1.5',
    '1e400',
    'Infinity',
    'NaN',
    '9'.repeat(25),
    'a'.repeat(3000),
  ],
  ...['1.1', '1:1', `${'9'.repeat(19)}.1`, '9999-99-99'],
];

const AWKWARD_TIMES = [
  '2030-01-01T00:00:00Z',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '2016-12-31T23:59:60Z',
  '2030-01-01 00:00:00+01',
  '1969-12-31t23:59:59.99999999z',
];

const AWKWARD_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 2 ** 63, 1e308, -1e308];

export const text = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXT, ...AWKWARD_TIMES),
  fc.string(),
  fc.string({ unit: 'binary' }),
);

export const junk = fc.oneof(
  text,
  fc.constantFrom(...AWKWARD_NUMBERS, null, undefined, true),
  fc.jsonValue({ maxDepth: 2 }),
);

function ofType(type, schema, known) {
  const { properties = {}, required = [], items, pattern, format } = schema;
  switch (type) {
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(properties).map(([name, field]) => [
            name,
            fromSchema(field, known),
          ]),
        ),
        { requiredKeys: required },
      );
    case 'array':
      return fc.array(fromSchema(items, known), { maxLength: 3 });
    case 'integer':
      return fc.oneof(fc.nat(100), fc.constantFrom(...AWKWARD_NUMBERS));
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
  }
  if (format === 'date-time') {
    return fc.constantFrom(...AWKWARD_TIMES);
  }
  return pattern
    ? fc.stringMatching(new RegExp(pattern))
    : fc.oneof(text, fc.constantFrom(...known));
}

/** Values of a JSON Schema's shape, with `known` texts among the free ones. */
export const fromSchema = (schema, known) =>
  schema.enum
    ? fc.constantFrom(...schema.enum)
    : fc.oneof(
        ...[schema.type].flat().map(type => ofType(type, schema, known)),
      );

/** `example` with one field, at any depth, redrawn from its schema or from junk. */
export function mutationOf(example, schema, known) {
  const redrawn = fc.oneof(fromSchema(schema, known), junk);
  if (Array.isArray(example) && example.length > 0) {
    const [first, ...rest] = example;
    const deeper = mutationOf(first, schema.items, known);
    return fc.oneof(
      redrawn,
      deeper.map(one => [one, ...rest]),
    );
  }
  if (!example || !schema.properties) {
    return redrawn;
  }
  return fc.oneof(
    ...Object.entries(schema.properties).map(([name, field]) =>
      mutationOf(example[name], field, known).map(value => ({
        ...example,
        [name]: value,
      })),
    ),
  );
}
