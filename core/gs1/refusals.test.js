import { MAX_SCAN_LENGTH, readScan } from './index.js';
import { GS } from './testing/labels.js';

const GTIN = '09521234000013';
const LINK = `https://id.gs1.org/01/${GTIN}`;
const URN = 'urn:epc:id:sgtin:9521234.000001';

const scanner = { source: 'scanner' };

const REFUSED = {
  check_digit: [
    ['010952123400001421A'],
    ['00395212340000000228'],
    ['395212340000000228', { source: 'typed' }],
    ['10614141120121'],
    ['04252615', { format: 'upc-e' }],
    ['(414)9521141123455'],
  ],
  bad_date: [
    ['(17)270229'],
    ['(17)270431'],
    ['(17)271301'],
    ['(17)270001'],
    ['(17)000229', { today: new Date('2060-01-01') }],
    [`${LINK}?17=280132`],
  ],
  bad_length: [
    [`01${GTIN}21`],
    [`010952123400${GS}21K7Q2`],
    ['01095212340001'],
    [`(01)${GTIN}0`],
    [`(01)${GTIN}(21)${'A'.repeat(21)}`],
    ['9521234000013', { format: 'itf' }],
    ['061414100076', { format: 'interleaved-2of5' }],
    [']I1061414100076'],
    ['425261', { format: 'upc-e' }],
    ['https://id.gs1.org/01/9521234000013'],
    [`${LINK}/21/`],
    [`${URN}.`],
    [`${URN}1.A`],
    ['urn:epc:id:sgtin:95212.03400001.A'],
    ['urn:epc:id:sscc:9521234.300000002'],
  ],
  bad_character: [
    ['010952123400001A21K7Q2'],
    [`01${GTIN}21AB 12`],
    [`01${GTIN}21AB~12`],
    [`01${GTIN}21AB\u0000`],
    [`01${GTIN}21КР7`],
    [`01${GTIN}21AB 12`, scanner],
    [`${LINK}/21/A%1D10B`],
    [`${LINK}/21/A%C3%A9`],
    [`${LINK}/21/50%`],
    [`${LINK}?10=A+B`],
    [`${URN}.a/b`],
    [`${URN}.a%2`],
  ],
  bad_pair: [
    [`01${GTIN}02${GTIN}`],
    [`3712${GS}01${GTIN}`],
    [`01${GTIN}21A${GS}21B`],
    [`01${GTIN}31030001003102000010`],
    [`${LINK}/21/A/10/B`],
    [`${LINK}/17/290630`],
    [`${LINK}/10/B/235/A`],
    [`${LINK}?21=A`],
    [`${LINK}/10/A?10=B`],
  ],
  unknown_ai: [
    [`01${GTIN}89ABC`],
    [`01${GTIN}1`],
    [`(01)${GTIN}(89)ABC`],
    ['8912345'],
    [`${LINK}/89/A`],
    [`${LINK}?89=A`],
  ],
  keyboard_layout: [
    ['àà"ç(é&é"\'àààààààééç', scanner],
    ['$C&à&àç(é&é"\'àààà&"é&K§Q!', scanner],
    ['é+éířě+ěščéééé+šě+K', scanner],
    ['0ą09įčąčęė0000ąęčąK', scanner],
    [')!)(%@!@#$))))!#@!K', scanner],
    [`01${GTIN}21Л7Й2`, scanner],
    [`01${GTIN}21КР7`, { source: 'typed' }],
    [`ъв201${GTIN}211234`, scanner],
    [`+d201${GTIN}21K7Q2`, scanner],
    [`]D201${GTIN}21k7q2`, scanner],
    [`httpsÖ--id.gs1.org-01-${GTIN}`, scanner],
  ],
  not_gs1: [
    [''],
    [GS],
    [']C1'],
    ['hello'],
    ['Привет'],
    ['(note)'],
    [`see (01)${GTIN}`],
    ['https://brand.example'],
    ['https://brand.example/about/us'],
    ['urn:epc:id:sgln:9521141.12345.0'],
    [`]A001${GTIN}`],
    ...['code-39', 'code-39-mod-43', 'code-93', 'codabar'].map(format => [
      '2100041',
      { format },
    ]),
    ...[null, undefined, 9521234000013, ['21A'], {}].map(value => [value]),
  ],
};

describe.each(Object.keys(REFUSED))('%s', reason => {
  test.each(REFUSED[reason].map(([text, options]) => [text, options]))(
    '%j %j',
    (text, options) => {
      expect(readScan(text, options)).toMatchObject({ ok: false, reason });
    },
  );
});

test.each([
  [`01${GTIN}21R4T8W2X6P11729063010LB42`, '21'],
  [`01${GTIN}42227621K7Q2`, '422'],
])('%s points to a missing separator', (text, ai) => {
  expect(readScan(text)).toEqual({
    ok: false,
    reason: 'bad_length',
    ai,
    hint: 'separator',
  });
});

test('the first fault is the one that is named', () => {
  expect(readScan(`010952123400001421${'A'.repeat(30)}`)).toEqual({
    ok: false,
    reason: 'check_digit',
    ai: '01',
  });
});

test('text past the limit is refused, whatever it holds', () => {
  const text = `01${GTIN}`.padEnd(MAX_SCAN_LENGTH);
  expect(readScan(text).ok).toBe(true);
  expect(readScan(`${text} `)).toEqual({ ok: false, reason: 'bad_length' });
});

test.each([
  [
    '8013',
    '1987654Ad4X4bL5ttr2310c2K',
    '1987654Ad4X4bL5ttr2310c2L',
    'check_digit',
  ],
  ['8007', 'GB82WEST12345698765432', 'GB82WEST12345698765433', 'check_digit'],
  ['253', '9521141123454A', '9521141123455A', 'check_digit'],
  ['7006', '280229', '280200', 'bad_date'],
  ['7250', '20000229', '19000229', 'bad_date'],
  ['7003', '2801012359', '2801012400', 'bad_date'],
  ['8008', '28010123', '28010124', 'bad_date'],
  ['8008', '2801012359', '2801012360', 'bad_date'],
  ['8008', '280101235959', '280101235960', 'bad_date'],
  ['7007', '280101280102', '2801012801', 'bad_length'],
  ['401', '9521A', '952', 'bad_length'],
  ['401', '9521A', '952AA', 'bad_character'],
  ['8010', '9521#-/A', '9521a', 'bad_character'],
  ['8030', 'a-_B==', 'a=B', 'bad_character'],
  ['4300', 'A%20b%2f', 'A%2', 'bad_character'],
  ['4307', 'ES', 'e1', 'bad_character'],
  ['4309', '18000000003600000000', '18000000013600000000', 'bad_character'],
  ['4309', '18000000003600000000', '18000000003600000001', 'bad_character'],
  ['4321', '1', '2', 'bad_character'],
  ['4330', '001000-', '001000+', 'bad_character'],
  ['7040', '1AB_', '1AB!', 'bad_character'],
  ['7252', '9', '3', 'bad_character'],
  ['7258', '2/3', '3/2', 'bad_character'],
  ['8001', '00010000100190', '00000000100190', 'bad_character'],
  ['8001', '00010000100190', '00010000100120', 'bad_character'],
  ['8003', '09521141123454', '19521141123454', 'bad_character'],
  ['8006', `${GTIN}0202`, `${GTIN}0302`, 'bad_character'],
  ['8011', '0', '01', 'bad_character'],
])('AI %s takes %s and refuses %s', (ai, good, bad, reason) => {
  expect(readScan(`(${ai})${good}`).ais).toEqual([[ai, good]]);
  expect(readScan(`(${ai})${bad}`)).toEqual({ ok: false, reason, ai });
});
