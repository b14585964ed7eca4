import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import bwipjs from 'bwip-js';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { readScan } from '../../core/gs1/index.js';
import { readInvitation } from '../../core/invitation.js';
import { sampleLabels } from './labels.js';
import { symbolOptions } from './labelSheet.js';

const wasm = createRequire(import.meta.url).resolve(
  'zxing-wasm/reader/zxing_reader.wasm',
);
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });

const today = new Date(2030, 0, 1);
const server = 'http://127.0.0.1:8080';
const demo = {
  operators: [
    { username: 'a', locationType: 'b', invitationCode: 'AAAA-1111' },
  ],
  expiredInvitationCode: 'BBBB-2222',
};
const [invitations, ...goods] = sampleLabels({ demo, server, now: today });

async function decode(label) {
  const image = await bwipjs.toBuffer({
    ...symbolOptions(label),
    padding: 12,
    backgroundcolor: 'FFFFFF',
  });
  const [{ text }] = await readBarcodes(image, { textMode: 'Plain' });
  return text;
}

test('an invitation holds its code and the address of the server', async () => {
  for (const label of invitations.labels) {
    assert.deepEqual(readInvitation(await decode(label)), {
      server,
      invitationCode: label.text,
    });
  }
});

test('each label reads as its section says, by camera and when pasted', async () => {
  const outcomes = [];
  const keys = [];
  for (const { labels } of goods) {
    const kinds = new Set();
    for (const label of labels) {
      const seen = readScan(await decode(label), { today });
      const pasted = readScan(label.text, { source: 'typed', today });
      assert.deepEqual([pasted.ok, pasted.key], [seen.ok, seen.key]);
      kinds.add(seen.kind ?? seen.reason);
      keys.push(...(seen.key ? [seen.key] : []));
    }
    outcomes.push([...kinds]);
  }
  assert.deepEqual(outcomes, [
    ['sgtin'],
    ['sscc'],
    ['sscc'],
    ['sscc', 'sgtin'],
    ['check_digit', 'bad_date', 'sgtin', 'not_gs1', 'product'],
    ['details'],
  ]);
  assert.equal(new Set(keys).size, keys.length);
});
