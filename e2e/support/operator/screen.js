import assert from 'node:assert/strict';
import { eventually } from '../eventually.js';
import { wordsIn } from '../words.js';

/** Runs in the page. A list may draw a row ahead of its place and drop it again, so only one in view counts. */
function stepTowards(list, words) {
  const found = [...list.querySelectorAll('[dir=auto]')].find(
    node => node.textContent === words,
  );
  const isInView =
    found?.getBoundingClientRect().bottom <=
    list.getBoundingClientRect().bottom;
  if (!isInView) {
    list.scrollBy(0, list.clientHeight / 2);
  }
  return isInView;
}

/** Finds things on the screen in front; those beneath it are hidden. */
export function screenOf(phone) {
  const role = (kind, name, exact = true) =>
    phone.page.getByRole(kind, { name, exact });
  const text = words =>
    phone.page
      .getByText(words, { exact: true })
      .filter({ visible: true })
      .first();
  return {
    say: wordsIn(phone.language),
    role,
    text,
    button: name => role('button', name),
    field: name => role('textbox', name),
    tap: name => role('button', name).click(),
    sees: words => text(words).waitFor(),
    seesToast: words => role('alert').filter({ hasText: words }).waitFor(),

    /** Scrolls the list down until this text is in view, and gives the text. */
    scrollTo: words =>
      eventually(async () => {
        const isInView = await role('list').evaluate(stepTowards, words);
        assert.ok(isInView, `"${words}" is in the list`);
        return text(words);
      }),
  };
}
