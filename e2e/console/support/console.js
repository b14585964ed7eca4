import { readFile } from 'node:fs/promises';
import { openBrowser } from '../../support/index.js';

/** An administrator's browser, at the console's sign-in page. */
export async function openConsole(server, options) {
  const { page, context, close } = await openBrowser({
    viewport: { width: 1280, height: 800 },
    ...options,
  });
  const dialog = page.getByRole('dialog');
  const button = (name, within = page) =>
    within.getByRole('button', { name, exact: true });
  const row = text => page.getByRole('row').filter({ hasText: text });

  /** `values` maps labels to text, `{ label }` of an option, `{ file, name }` or a tick. */
  async function fill(values, within = page) {
    for (const [label, value] of Object.entries(values)) {
      const field = within.getByLabel(label, {
        exact: typeof value !== 'boolean',
      });
      if (typeof value === 'boolean') {
        await field.setChecked(value);
      } else if (value.file) {
        await field.setInputFiles({
          name: value.name ?? 'import.csv',
          mimeType: 'text/csv',
          buffer: Buffer.from(value.file),
        });
      } else {
        await (value.label ? field.selectOption(value) : field.fill(value));
      }
    }
  }

  async function submit(values = {}, within = dialog) {
    await fill(values, within);
    await within.locator('[type=submit]').click();
  }

  await page.goto(new URL('/admin/', server).href);
  return {
    page,
    context,
    dialog,
    button,
    row,
    fill,
    submit,
    close,
    sees: text =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),

    async signIn({ username, password }) {
      await submit({ Username: username, Password: password }, page);
      await page.getByRole('navigation').waitFor();
    },

    async open(name) {
      await page.getByRole('navigation').getByRole('link', { name }).click();
      await page.getByRole('heading', { name, level: 1 }).waitFor();
    },

    /** Presses a button, and completes the dialog that it opens. */
    async act(name, values, within) {
      await button(name, within).click();
      await submit(values);
      await dialog.waitFor({ state: 'detached' });
    },

    /** The cells of each row of the table under a heading. */
    async rowsUnder(name) {
      const rows = page
        .locator('section section', {
          has: page.getByRole('heading', { name }),
        })
        .locator('tbody tr');
      await rows.first().waitFor();
      return (await rows.allInnerTexts()).map(text => text.split('\t'));
    },

    async download(label = 'Download') {
      const [file] = await Promise.all([
        page.waitForEvent('download'),
        button(label).click(),
      ]);
      return readFile(await file.path());
    },
  };
}
