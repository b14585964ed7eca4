import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import babel from '@babel/core';
import { build } from 'vite';

const require = createRequire(import.meta.url);

const BINARY = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
}[`${process.platform} ${process.arch}`];

/** Why Hermes cannot run on this machine, or false if it can. */
export const hermesMissing =
  !BINARY &&
  `hermes-engine-cli has no binary for ${process.platform} on ${process.arch}`;

async function compile(entry) {
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'error',
    build: {
      write: false,
      minify: false,
      lib: { entry, formats: ['iife'], name: 'program' },
    },
  });
  const { code } = await babel.transformAsync(output[0].code, {
    filename: 'program.js',
    configFile: false,
    sourceType: 'script',
    presets: [
      [
        require.resolve('@react-native/babel-preset'),
        {
          dev: false,
          enableBabelRuntime: false,
          unstable_transformProfile: 'default',
        },
      ],
    ],
  });
  return code;
}

/**
 * Calls the `main` that the module at `entry` exports, on Hermes. Its input and
 * result travel as JSON.
 */
export async function runOnHermes(entry, input) {
  const folder = await mkdtemp(join(tmpdir(), 'sct-hermes-'));
  try {
    const script = join(folder, 'program.js');
    const json = JSON.stringify(JSON.stringify(input));
    await writeFile(
      script,
      `${await compile(entry)}\nprint(JSON.stringify(program.main(JSON.parse(${json}))));`,
    );
    const home = dirname(require.resolve('hermes-engine-cli/package.json'));
    const { stdout } = await promisify(execFile)(
      join(home, BINARY),
      ['-O', '-w', script],
      { maxBuffer: 2 ** 26 },
    );
    return JSON.parse(stdout);
  } finally {
    await rm(folder, { recursive: true });
  }
}
