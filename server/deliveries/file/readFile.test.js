import assert from 'node:assert/strict';
import { test } from 'node:test';
import { epcUri } from '../../../core/index.js';
import {
  commissioning,
  container,
  decommissioning,
  fileOf,
  FORMATS,
  packing,
  shipping,
  SUPPLIER_GLN,
  unit,
  voidShipping,
} from '../testing/files.js';
import { read, treeOf } from '../testing/reading.js';
import { readFile } from './readFile.js';

const T = Date.UTC(2030, 0, 1);
const [A, B] = [unit('A'), unit('B')];
const [CASE, PALLET] = [container(1), container(2)];
const LABEL = ['L1', '2031-06-30'];

const EVENTS = [
  commissioning(T, [A, B], { lot: 'L1', expiry: '2031-06-30' }),
  packing(T + 1000, CASE, [A, B]),
  shipping(T + 9000, [CASE], { order: 'PO 1/2' }),
];
const TREE = {
  [CASE]: [null, null, null],
  [A]: [CASE, ...LABEL],
  [B]: [CASE, ...LABEL],
};
const XML = fileOf(EVENTS);
const JSON_TEXT = fileOf(EVENTS, { format: 'json' });

const treesIn = async content => (await read(content)).shipments.map(treeOf);
const reasonsIn = async content =>
  (await read(content)).ignored
    .list()
    .map(({ reason, count }) => [reason, count]);
const lineOf = (text, part) =>
  text.slice(0, text.indexOf(part)).split('\n').length;

const SAME = {
  'UTF-8 with a byte order mark': `\ufeff${XML}`,
  'UTF-16': Buffer.from(`\ufeff${XML}`, 'utf16le'),
  'JSON in big-endian UTF-16': Buffer.from(JSON_TEXT, 'utf16le').swap16(),
  'declared Latin-1': Buffer.from(
    `${XML.replace('UTF-8', 'ISO-8859-1')}<!-- é -->`,
    'latin1',
  ),
  'UTF-8 that is declared as UTF-16': XML.replace('UTF-8', 'utf-16'),
  'blank lines before the declaration': `\r\n\r\n${XML}`,
  'other prefixes': XML.replaceAll('cbvmda', 'ns7').replace(
    /(<\/?|xmlns:)e\b/g,
    '$1n0',
  ),
  'a default namespace': XML.replace(/(<\/?)e:/g, '$1').replace(
    'xmlns:e',
    'xmlns',
  ),
  'a prefix that is never declared': XML.replace(/xmlns:cbvmda="[^"]*"/, ''),
  "GS1 US's older namespace": XML.replace(
    'urn:epcglobal:cbv:mda',
    'http://epcis.gs1us.org/hc/ns',
  ),
  'values on lines of their own, and in CDATA': XML.replace(
    />(urn:[^<]*)</g,
    '>\n  <![CDATA[$1]]>\n<',
  ),
  'web addresses for terms': XML.replaceAll(
    'urn:epcglobal:cbv:bizstep:',
    'https://ref.gs1.org/cbv/BizStep-',
  ),
  'an expiry with a time': XML.replace(
    '2031-06-30',
    '2031-06-30T00:00:00+02:00',
  ),
  'an expiry on day 00': XML.replace('2031-06-30', '2031-06-00'),
  "a vendor's elements with the standard's names": XML.replaceAll(
    '<eventTime>',
    `<v:lotNumber xmlns:v="urn:v">X</v:lotNumber>
     <v:more xmlns:v="urn:v"><action>DELETE</action><epc>${epcUri(PALLET)}</epc></v:more><eventTime>`,
  ),
  "a vendor's JSON fields, and any prefix for GS1's": JSON_TEXT.replace(
    '.jsonld"',
    '.jsonld", {"v": "urn:v", "m": "urn:epcglobal:cbv:mda:"}',
  )
    .replaceAll('cbvmda:', 'm:')
    .replaceAll(
      '"eventTime"',
      `"v:lotNumber": "X", "__proto__": {"epcList": ["${epcUri(PALLET)}"]}, "v:n": [null, 1.5], "eventTime"`,
    ),
  'a query document': JSON_TEXT.replace(
    '{"eventList"',
    '{"queryResults": {"resultsBody": {"eventList"',
  ).replace(/\n$/, '}}'),
  'a shipping event that lists contents too': fileOf([
    ...EVENTS.slice(0, 2),
    shipping(T + 9000, [A, CASE, B, A]),
  ]),
};
for (const [name, content] of Object.entries(SAME)) {
  test(`reads ${name}`, async () =>
    assert.deepEqual(await treesIn(content), [TREE]));
}

test('reads the heading', async () => {
  const [{ docNumber, orderNumbers, sourceGlns, shippedAt }] = (await read(XML))
    .shipments;
  assert.deepEqual(
    [docNumber, orderNumbers, sourceGlns, shippedAt],
    ['D1', ['PO 1/2'], [SUPPLIER_GLN], T + 9000],
  );
});

test("a time with no zone is in the event's, and microseconds order events", async () => {
  const [local] = (await read(XML.replaceAll('.000Z', ''))).shipments;
  assert.equal(local.shippedAt, T + 9000 - 3600000);
  const late = XML.replace('01.000Z', '09.000200Z').replace(
    '09.000Z',
    '09.000100Z',
  );
  assert.deepEqual(await treesIn(late), [{ [CASE]: TREE[CASE] }]);
});

test('a lot written as a JSON number keeps its digits', async () => {
  const [tree] = await treesIn(
    JSON_TEXT.replace('"L1"', '12345678901234567890'),
  );
  assert.equal(tree[A][1], '12345678901234567890');
});

test('lot and expiry come from a Digital Link, or from our own namespace', async () => {
  const link = epcUri(A).replace('/21/', '/10/L1/21/');
  const lots = `"sct:lots": [{"sct:lot": "L1", "sct:expiry": "2031-06-30", "sct:epc": ["${epcUri(B)}"]}],`;
  const text = fileOf([shipping(T, [`${link}?17=310630`, B])], {
    format: 'json',
  });
  assert.deepEqual(await treesIn(text.replace('"action"', `${lots}"action"`)), [
    { [A]: [null, ...LABEL], [B]: [null, ...LABEL] },
  ]);
});

test('shipping events with one despatch number are one shipment', async () => {
  const events = [
    shipping(T, [A]),
    shipping(T + 1, [B]),
    shipping(T, [CASE], { despatch: 'D2' }),
  ];
  assert.deepEqual((await treesIn(fileOf(events))).map(Object.keys), [
    [A, B],
    [CASE],
  ]);
});

test('a unit that is decommissioned, or whose shipping is cancelled, does not come', async () => {
  const { [B]: gone, ...rest } = TREE;
  for (const event of [
    decommissioning(T + 2000, [B]),
    voidShipping(T + 9999, [B]),
  ]) {
    assert.deepEqual(await treesIn(fileOf([...EVENTS, event])), [rest]);
  }
  assert.deepEqual(
    await treesIn(fileOf([...EVENTS, voidShipping(T + 9999, [CASE])])),
    [],
  );
});

test('goods in a crate that has no SSCC come loose, and the crate is named', async () => {
  const crate = 'urn:epc:id:grai:4012345.55555.987';
  const text = XML.replace(/urn:epc:id:sscc:[\d.]+/g, crate);
  assert.deepEqual(await treesIn(text), [
    { [A]: [null, ...LABEL], [B]: [null, ...LABEL] },
  ]);
  assert.deepEqual((await read(text)).ignored.list()[0].examples, [
    { line: lineOf(text, crate), text: crate },
  ]);
});

test('what is ignored is counted by its reason', async () => {
  const quantity =
    '<quantityList><quantityElement><epcClass>x</epcClass></quantityElement></quantityList>';
  const text = fileOf([
    ...EVENTS,
    { ...shipping(T, [A]), bizStep: 'inspecting' },
  ])
    .replace('<sourceList>', `${quantity}<sourceList>`)
    .replace('>L1<', `>${'L'.repeat(21)}<`);
  assert.deepEqual(await reasonsIn(text), [
    ['long_lot', 1],
    ['quantity', 1],
    ['other_event', 1],
  ]);
});

const chain = length =>
  Array.from({ length }, (_, at) =>
    packing(T + at, container(at + 1), [container(at)]),
  );

const BROKEN = {
  'an empty file': [' \n', /is empty/],
  'a spreadsheet': ['gtin;name\n', /not an EPCIS document in XML or JSON/, 1],
  'an archive': [Buffer.from([0x1f, 0x8b, 8, 0xff]), /Unzip/],
  'other XML': ['\n<html/>', /starts with <html>/, 2],
  'other JSON': ['{"a": []}', /no epcisBody/],
  'a DOCTYPE': [
    XML.replace('\n', '\n<!DOCTYPE x [<!ENTITY a "b">]>'),
    /DOCTYPE/,
    2,
  ],
  'a wrong closing tag': [
    XML.replace('</action>', '</act>'),
    /not well formed/,
    lineOf(XML, '</action>'),
  ],
  'a bare ampersand': [
    XML.replace('>L1<', '>A&B;<'),
    /entity/,
    lineOf(XML, '>L1<'),
  ],
  'cut XML': [
    XML.slice(0, XML.indexOf('<parentID>')),
    /cut short/,
    lineOf(XML, '<parentID>'),
  ],
  'cut JSON': [
    JSON_TEXT.slice(0, JSON_TEXT.indexOf('parentID')),
    /cut short/,
    lineOf(JSON_TEXT, 'parentID'),
  ],
  'a missing comma': [
    JSON_TEXT.replace('"ADD",', '"ADD"'),
    /JSON is not valid/,
    lineOf(JSON_TEXT, '"bizStep"'),
  ],
  'a single quote': [
    JSON_TEXT.replace('"ADD"', "'ADD'"),
    /unexpected "'"/,
    lineOf(JSON_TEXT, '"ADD"'),
  ],
  'two JSON documents': [
    JSON_TEXT + JSON_TEXT,
    /JSON is not valid/,
    JSON_TEXT.split('\n').length,
  ],
  'no such day': [
    XML.replace('2031-06-30', '2031-06-31'),
    /"2031-06-31", is not a date/,
    4,
  ],
  'a local date': [XML.replace('2031-06-30', '06/07/2031'), /is not a date/, 4],
  'no such time': [
    XML.replace('01-01T00:00:00.000Z', '02-30T00:00:00Z'),
    /is not a time/,
    4,
  ],
  'an unknown action': [
    XML.replace('ADD', 'CREATE'),
    /"CREATE", is not ADD/,
    4,
  ],
  'packing with no parent': [
    XML.replace(/<parentID>.*/, ''),
    /no parentID/,
    lineOf(XML, '<Aggr'),
  ],
  'a code inside itself': [
    fileOf([packing(T + 1, A, [CASE]), packing(T, CASE, [A])]),
    /inside itself/,
    4,
  ],
  'containers 33 deep': [
    fileOf([shipping(T + 99, [container(32)]), ...chain(32)]),
    /32 levels/,
    4,
  ],
};
for (const [name, [content, message, line]] of Object.entries(BROKEN)) {
  test(`refuses ${name}, with its line and cause`, () =>
    assert.rejects(read(content), { status: 422, message, extra: { line } }));
}

test('containers 32 deep are read', async () => {
  for (const format of FORMATS) {
    const [tree] = await treesIn(
      fileOf([...chain(31), shipping(T + 99, [container(31)])], { format }),
    );
    assert.equal(Object.keys(tree).length, 32);
  }
});

const XML_START = XML.slice(0, XML.indexOf('<eventTime>'));
const ENDLESS = {
  'XML depth': [XML_START, '<a>', /64 levels/],
  'JSON depth': ['{"a":', '[', /64 levels/],
  'a text': [XML_START, 'x', /1 MiB in one value/],
  'a comment': [`${XML_START}<!--`, 'x', /1 MiB in one value/],
  'a DOCTYPE': ['<!DOCTYPE a [', '<!ENTITY a "b">', /1 MiB in one value/],
  'a JSON string': ['{"a":"', 'x', /1 MiB in one value/],
  'an event': [
    XML_START,
    `<action>${'x'.repeat(50000)}</action>`,
    /in one event/,
  ],
};
for (const [name, [start, piece, message]] of Object.entries(ENDLESS)) {
  test(`stops reading at the limit of ${name}`, async () => {
    function* endless() {
      yield Buffer.from(start);
      const chunk = Buffer.from(piece.repeat(Math.ceil(65536 / piece.length)));
      for (;;) {
        yield chunk;
      }
    }
    await assert.rejects(readFile(endless()), { code: 'file_limit', message });
  });
}
