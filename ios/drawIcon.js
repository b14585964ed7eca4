// Redraws the iOS icon from the app's mark: node ios/drawIcon.js
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';
import { findBrowser } from '../scripts/support/findBrowser.js';
import { palettes } from '../src/theme/tokens.js';

const beside = path => fileURLToPath(new URL(path, import.meta.url));
const mark = readFileSync(beside('../src/assets/mark.svg'), 'utf8');

const browser = await chromium.launch({ executablePath: findBrowser() });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
await page.setContent(
  `<body style="margin:0;padding:176px;display:grid;background:${palettes.light.navy}">${mark}`,
);
await page.screenshot({
  path: beside('SupplyChainTracking/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
});
await browser.close();
