import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import { OPERATIONS, OPERATION_NAMES } from '../../core/index.js';
import en from './en/index.js';
import es from './es/index.js';
import './index';

const ROOT = path.join(__dirname, '../..');

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([name, text]) =>
    typeof text === 'string'
      ? [[prefix + name, text]]
      : flatten(text, `${prefix}${name}.`),
  );

const english = new Map(flatten(en));
const spanish = new Map(flatten(es));

/** What a pattern captures in the source files of some folders. */
const wordsIn = (folders, pattern) =>
  folders.flatMap(folder =>
    readdirSync(path.join(ROOT, folder), { recursive: true })
      .filter(file => /(?<!\.test)\.js$/.test(file))
      .map(file => readFileSync(path.join(ROOT, folder, file), 'utf8'))
      .flatMap(text => Array.from(text.matchAll(pattern), match => match[1])),
  );

const UI = ['src/screens', 'src/components', 'src/utils'];
const namedKeys = wordsIn(UI, /\bt\(\s*'([\w.]+)'/g);
const builtPrefixes = wordsIn(UI, /`(\w+\.[\w.]*)\$\{/g);

const under = (prefix, names) => names.map(name => `${prefix}.${name}`);
const operations = Object.values(OPERATIONS).filter(each => !each.byOffice);

test('both languages have the same keys', () => {
  expect([...spanish.keys()]).toEqual([...english.keys()]);
});

test('a text has the same placeholders in both languages', () => {
  const placeholders = texts =>
    [...texts].map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]);
  expect(placeholders(spanish)).toEqual(placeholders(english));
});

test('every key that the code names exists', () => {
  expect(namedKeys.length).toBeGreaterThan(100);
  expect(namedKeys.filter(key => !english.has(key))).toEqual([]);
});

test('every key that the code builds from a rule’s words exists', () => {
  const built = [
    ...under('op', OPERATION_NAMES),
    ...under('opHelp', OPERATION_NAMES),
    ...under(
      'cause',
      operations.flatMap(({ reasons = [] }) => reasons),
    ),
    ...under(
      'counterpart',
      operations.flatMap(({ counterpart = [] }) => counterpart),
    ),
    ...under('reason', wordsIn(['core'], /\b(?:refuse|refusal)\(\s*'(\w+)'/g)),
    ...under('reason', wordsIn(['src/store/draft'], /\breason: '(\w+)'/g)),
  ];
  expect(built).toContain('reason.duplicate');
  expect(built.filter(key => !english.has(key))).toEqual([]);
});

test('no text is left unused', () => {
  const unused = [...english.keys()]
    .map(key => key.replace(/_one$/, ''))
    .filter(
      key =>
        !namedKeys.includes(key) &&
        !builtPrefixes.some(prefix => key.startsWith(prefix)),
    );
  expect(unused).toEqual([]);
});

test.each([
  ['en', 1, '1 item'],
  ['en', 2400, '2,400 items'],
  ['es', 1, '1 artículo'],
  ['es', 0, '0 artículos'],
  ['es', 1000000, '1.000.000 artículos'],
])('%s counts %d as "%s"', (lng, count, text) => {
  expect(i18next.t('levelCount.item', { lng, count })).toBe(text);
});
