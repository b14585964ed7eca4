import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { findBrowser } from '../../scripts/support/findBrowser.js';
import { PATIENCE_MS } from './eventually.js';

const ARGS = [
  '--disable-gpu',
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--no-first-run',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  '--use-fake-device-for-media-stream',
];

const isLocal = url =>
  ['', '127.0.0.1', 'localhost'].includes(new URL(url).hostname);

/**
 * Chromium with a profile of its own on disk. `close` rejects if a page threw
 * or asked another host for anything. `options` are Playwright's for a context.
 */
export async function openBrowser({ args = [], ...options } = {}) {
  const executablePath = findBrowser();
  if (!executablePath) {
    throw new Error(
      'No browser found: run npm test, or set SCT_BROWSER to Chromium or Chrome',
    );
  }
  const profile = await mkdtemp(path.join(tmpdir(), 'sct-browser-'));
  const context = await chromium.launchPersistentContext(profile, {
    executablePath,
    args: [...ARGS, ...args],
    locale: 'en-GB',
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);

  const faults = [];
  const checkHost = request =>
    isLocal(request.url()) ||
    faults.push(`Request to another host: ${request.url()}`);
  const watchSockets = page => page.on('websocket', checkHost);
  context.on('weberror', fault =>
    faults.push(`Page error: ${fault.error().stack}`),
  );
  context.on('request', checkHost);
  context.on('page', watchSockets);
  const [page] = context.pages();
  watchSockets(page);

  return {
    context,
    page,
    async close() {
      await context.close();
      await rm(profile, { recursive: true, force: true, maxRetries: 5 });
      if (faults.length > 0) {
        throw new Error(faults.join('\n'));
      }
    },
  };
}
