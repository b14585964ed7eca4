import { openBrowser } from './browser.js';
import { attachCamera } from './camera.js';
import { attachStorage } from './storage.js';

const LOCALES = { en: 'en-GB', es: 'es-ES' };

export const SCREENS = {
  usual: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

/**
 * The app at `server`, freshly installed on a phone with storage of its own.
 * It speaks `language`; the other options are Playwright's, such as viewport.
 */
export async function openPhone(server, { language = 'en', ...options } = {}) {
  const browser = await openBrowser({
    viewport: SCREENS.usual,
    locale: LOCALES[language],
    ...options,
  });
  const { context } = browser;
  const address = new URL('/app/', server).href;

  const phone = {
    language,
    context,
    page: browser.page,
    camera: await attachCamera(context, () => phone.page),
    storage: await attachStorage(context, () => phone.page),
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
