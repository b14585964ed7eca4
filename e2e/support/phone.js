import { openBrowser } from './browser.js';
import { attachCamera } from './camera.js';

/**
 * The app at `server`, freshly installed on a phone with storage of its own.
 * `options` are Playwright's, such as viewport, locale and colorScheme.
 */
export async function openPhone(server, options = {}) {
  const browser = await openBrowser({
    viewport: { width: 390, height: 844 },
    ...options,
  });
  const { context } = browser;
  const address = new URL('/app/', server).href;

  const phone = {
    context,
    page: browser.page,
    camera: await attachCamera(context, () => phone.page),
    goOffline: () => context.setOffline(true),
    goOnline: () => context.setOffline(false),
    reload: () => phone.page.reload(),

    /** Ends the page's process: nothing gets to tidy up. */
    async kill() {
      const dying = phone.page;
      const session = await context.newCDPSession(dying);
      const crashed = dying.waitForEvent('crash');
      session.send('Page.crash').catch(() => {});
      await crashed;
      phone.page = await context.newPage();
      await dying.close();
    },

    open: () => phone.page.goto(address),
    close: browser.close,
  };

  try {
    await phone.camera.allow();
    await phone.open();
    await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  } catch (error) {
    await browser.close();
    throw error;
  }
  return phone;
}
