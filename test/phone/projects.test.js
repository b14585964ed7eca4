// What the native projects repeat from the JavaScript side must agree with it.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fonts, palettes } from '../../src/theme/tokens.js';
import { read, ROOT } from './support/project.js';

const app = JSON.parse(read('app.json'));
const plist = read('ios/SupplyChainTracking/Info.plist');
const xcode = read('ios/SupplyChainTracking.xcodeproj/project.pbxproj');
const android = file => read(`android/app/src/main/${file}`);

const captured = (text, pattern) =>
  new Set([...text.matchAll(pattern)].map(match => match[1]));

const assertHolds = (text, part) =>
  assert.ok(text.includes(part), `${part} is missing`);

test('both projects start the registered app under its name', () => {
  assertHolds(
    android('java/org/supplychaintracking/scanner/MainActivity.kt'),
    `"${app.name}"`,
  );
  assertHolds(
    read('ios/SupplyChainTracking/AppDelegate.swift'),
    `"${app.name}"`,
  );
  assertHolds(android('res/values/strings.xml'), `>${app.displayName}<`);
  assertHolds(plist, `>${app.displayName}<`);
});

test("Xcode has the package's version and the Podfile's iOS", () => {
  assert.deepEqual(
    captured(xcode, /MARKETING_VERSION = (.+);/g),
    new Set([JSON.parse(read('package.json')).version]),
  );
  assert.deepEqual(
    captured(xcode, /IPHONEOS_DEPLOYMENT_TARGET = (.+);/g),
    captured(read('ios/Podfile'), /^ios_version = '(.+)'/gm),
  );
});

test('iOS names a scene delegate that exists', () => {
  const [name] = captured(
    plist,
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)</g,
  );
  assertHolds(
    read('ios/SupplyChainTracking/AppDelegate.swift'),
    `class ${name}: UIResponder, UIWindowSceneDelegate`,
  );
});

test('iOS gives each reason for a permission in both languages', () => {
  const reasons = captured(plist, /<key>(\w+UsageDescription)</g);
  assert.ok(reasons.has('NSCameraUsageDescription'));
  for (const language of ['en', 'es']) {
    const text = read(
      `ios/SupplyChainTracking/${language}.lproj/InfoPlist.strings`,
    );
    assert.deepEqual(captured(text, /^"(\w+)" = ".+";$/gm), reasons);
  }
});

test("each of the theme's fonts is bundled", () => {
  const shipped = readdirSync(path.join(ROOT, 'src/assets/fonts'));
  for (const family of Object.values(fonts)) {
    assertHolds(shipped, `${family}.ttf`);
    assertHolds(plist, `>${family}.ttf<`);
    assertHolds(xcode, `/* ${family}.ttf in Resources */,`);
  }
});

test("the Android icon is the app's mark on the theme's navy", () => {
  assert.deepEqual(
    captured(android('res/drawable/mark.xml'), /pathData="(.+?)"/g),
    captured(read('src/assets/mark.svg'), / d="(.+?)"/g),
  );
  assertHolds(android('res/values/colors.xml'), palettes.light.navy);
});

test('each sound that the app plays is bundled', () => {
  const played = captured(read('src/device/sounds.js'), /'(\w+\.wav)'/g);
  assert.deepEqual(
    played,
    new Set(readdirSync(path.join(ROOT, 'src/assets/sounds'))),
  );
  for (const file of played) {
    assertHolds(xcode, `/* ${file} in Resources */,`);
  }
});

test('Xcode compiles each Swift file', () => {
  const sources = readdirSync(path.join(ROOT, 'ios/SupplyChainTracking'));
  assert.deepEqual(
    captured(xcode, /(\w+\.swift) in Sources \*\/,/g),
    new Set(sources.filter(file => file.endsWith('.swift'))),
  );
});

test("Android knows the scanner's field by its nativeID", () => {
  const [name] = captured(
    read('src/device/useKeystrokes.js'),
    /nativeID: '(.+)'/g,
  );
  assertHolds(
    android('java/org/supplychaintracking/scanner/ScannerKeys.kt'),
    `"${name}"`,
  );
});

test('Android removes the parts through which ML Kit reports to Google', () => {
  assert.deepEqual(
    captured(
      android('AndroidManifest.xml'),
      /datatransport\.[\w.]+\.(\w+)" tools:node="remove"/g,
    ),
    new Set([
      'TransportBackendDiscovery',
      'JobInfoSchedulerService',
      'AlarmManagerSchedulerBroadcastReceiver',
    ]),
  );
});
