import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import {
  reactNative,
  read,
  ROOT,
  run,
  scratchFolder,
} from './support/project.js';

const NATIVE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/checkbox',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-camera-kit',
  'react-native-device-info',
  'react-native-fs',
  'react-native-gesture-handler',
  'react-native-haptic-feedback',
  'react-native-linear-gradient',
  'react-native-pager-view',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-sound',
  'react-native-sqlite-storage',
  'react-native-svg',
  'react-native-zip-archive',
];

const { stdout } = await reactNative('config');
const libraries = Object.values(JSON.parse(stdout).dependencies);

const androidFile = (library, file) =>
  readFileSync(path.join(library.platforms.android.sourceDir, file), 'utf8');

test('autolinking finds each native library for both platforms', () => {
  assert.deepEqual(libraries.map(({ name }) => name).sort(), NATIVE_LIBRARIES);
  for (const { name, platforms } of libraries) {
    assert.ok(platforms.android.packageInstance, name);
    assert.ok(platforms.ios.podspecPath, name);
  }
});

test('no library calls jcenter(), which Gradle 9 lacks', () => {
  for (const library of libraries) {
    assert.doesNotMatch(androidFile(library, 'build.gradle'), /jcenter\(/);
  }
});

test('the manifest keeps four permissions, and removes any other that a library adds', () => {
  const manifest = 'src/main/AndroidManifest.xml';
  const tags = [
    read(`android/app/${manifest}`),
    ...libraries.map(library => androidFile(library, manifest)),
  ].flatMap(xml => xml.match(/<uses-permission[^>]*>/g) ?? []);

  const nameOf = tag => tag.match(/permission\.(\w+)/)[1];
  const removed = tags.filter(tag => tag.includes('"remove"')).map(nameOf);
  const kept = tags.map(nameOf).filter(name => !removed.includes(name));
  assert.deepEqual(
    new Set(kept),
    new Set(['INTERNET', 'ACCESS_NETWORK_STATE', 'CAMERA', 'VIBRATE']),
  );
});

for (const platform of ['android', 'ios']) {
  test(`codegen writes each library's ${platform} bindings`, async t => {
    const output = scratchFolder(t);
    // The script never removes its own temporary folders.
    const temporary = scratchFolder(t);
    const env = { ...process.env, TMPDIR: temporary, TEMP: temporary };
    await run(
      process.execPath,
      [
        'node_modules/react-native/scripts/generate-codegen-artifacts.js',
        ...[
          '--path',
          ROOT,
          '--targetPlatform',
          platform,
          '--outputPath',
          output,
        ],
      ],
      { env },
    );
    const written = readdirSync(output, { recursive: true }).join('\n');
    const specs = NATIVE_LIBRARIES.map(
      name =>
        JSON.parse(read(`node_modules/${name}/package.json`)).codegenConfig,
    ).filter(Boolean);
    assert.notEqual(specs.length, 0);
    for (const { name } of specs) {
      assert.ok(written.includes(name), `nothing was written for ${name}`);
    }
  });
}
