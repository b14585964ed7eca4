import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { reactNative, run, scratchFolder } from './support/project.js';

const HERMESC = `node_modules/hermes-compiler/hermesc/${
  {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform]
}`;

const skip =
  process.platform === 'linux' &&
  process.arch !== 'x64' &&
  'On Linux the Hermes compiler is built for x64 only';

// The twins and what they use, tests, and the server.
const NOT_FOR_PHONES =
  /\.(web|test|worker)\.js$|node_modules\/(react-native-web|react-dom|zxing-wasm|@sqlite\.org|fastify)\//;

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundle builds`, async t => {
    const bundle = path.join(scratchFolder(t), 'main.js');
    await reactNative(
      ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
      // Gradle and Xcode leave minifying to Hermes.
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
    );

    const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
    assert.ok(sources.some(file => file.endsWith('src/device/database.js')));
    assert.deepEqual(
      sources.filter(file => NOT_FOR_PHONES.test(file)),
      [],
    );

    await t.test('and compiles to Hermes bytecode', { skip }, async () => {
      const bytecode = `${bundle}.hbc`;
      await run(HERMESC, [
        '-w',
        '-O',
        '-emit-binary',
        '-out',
        bytecode,
        bundle,
      ]);
      assert.notEqual(statSync(bytecode).size, 0);
    });
  });
}
