import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { read, ROOT } from './support/project.js';

/** Each hunk as it reads once applied. */
const patchedText = diff =>
  diff
    .split(/^@@.*\n/m)
    .slice(1)
    .map(hunk => hunk.replace(/^-.*\n/gm, '').replace(/^[+ ]/gm, ''));

for (const name of readdirSync(path.join(ROOT, 'patches'))) {
  test(`${name} is applied to the version that it was written for`, () => {
    const [, library, version] = name.match(/^(.+?)\+([\d.]+)[+.]/);
    const installed = JSON.parse(read(`node_modules/${library}/package.json`));
    assert.equal(installed.version, version);

    const diffs = read(`patches/${name}`)
      .split(/^diff --git /m)
      .slice(1);
    assert.notEqual(diffs.length, 0);
    for (const diff of diffs) {
      const [, file] = diff.match(/^\+\+\+ b\/(.+)$/m);
      for (const text of patchedText(diff)) {
        assert.ok(read(file).includes(text), `${file} is not patched`);
      }
    }
  });
}
