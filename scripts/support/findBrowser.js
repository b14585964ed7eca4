import { chromium } from 'playwright-core';
import which from 'which';

const USUAL_PLACES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The path of a Chromium or Chrome, or undefined. */
export const findBrowser = () =>
  process.env.SCT_BROWSER ||
  [...USUAL_PLACES, chromium.executablePath()]
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
