import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import {
  referenceMissing,
  referencePath,
} from '../core/gs1/testing/reference.js';

const folder = await mkdtemp(join(tmpdir(), 'sct-ai-table-'));
const output = join(folder, 'aiTable.js');
after(() => rm(folder, { recursive: true }));

const generate = dictionary =>
  promisify(execFile)(process.execPath, [
    'scripts/generate-ai-table.js',
    dictionary,
    output,
  ]);

test(
  "the AI table is what GS1's dictionary gives",
  { skip: referenceMissing },
  async () => {
    await generate(referencePath('gs1-syntax-dictionary.txt'));
    assert.equal(
      await readFile(output, 'utf8'),
      await readFile('core/gs1/aiTable.js', 'utf8'),
    );
  },
);

test('the generator stops at syntax that it does not know', async () => {
  const dictionary = join(folder, 'dictionary.txt');
  await writeFile(dictionary, '# Release: 2030-01-01\n01 *? N14 novel=1\n');
  await assert.rejects(generate(dictionary), /AI 01 has "novel=1"/);
});
