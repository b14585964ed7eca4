import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { read, ROOT } from './support/project.js';

/** A hunk's text without the lines that start with `sign`. */
const without = (sign, hunk) =>
  hunk
    .split(/(?<=\n)/)
    .filter(line => line[0] !== sign)
    .map(line => line.slice(1))
    .join('');

// A library's later patches may change the lines of its earlier ones, so each
// is checked and then taken back, the latest first.
const numberOf = name => Number(name.match(/\+(\d{3})\+/)?.[1] ?? 1);
const names = readdirSync(path.join(ROOT, 'patches'));
const takenBack = new Map();

for (const name of names.sort((a, b) => numberOf(b) - numberOf(a))) {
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
      for (const hunk of diff.split(/^@@.*\n/m).slice(1)) {
        const text = takenBack.get(file) ?? read(file);
        const patched = without('-', hunk);
        assert.ok(text.includes(patched), `${file} is not patched`);
        takenBack.set(
          file,
          text.replace(patched, () => without('+', hunk)),
        );
      }
    }
  });
}
