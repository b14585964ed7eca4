import assert from 'node:assert/strict';
import { sizes } from '../../../src/theme/tokens.js';
import { eventually } from '../eventually.js';

/** Runs in the page: the text that is cut off, and the controls that are unnamed or too small. */
function findFlaws(target) {
  const CONTROLS =
    'button, input, [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(
      node => node.checkVisibility() && !node.closest('[aria-hidden=true]'),
    );
  const nameOf = node => node.ariaLabel || node.textContent;

  function isCutOff(node) {
    const { left, right } = node.getBoundingClientRect();
    const scrollsSideways = node.closest('[role=tablist]');
    return (
      node.scrollWidth > node.clientWidth + 1 ||
      (!scrollsSideways && (left < 0 || right > innerWidth + 1))
    );
  }
  const isSmall = node =>
    Math.min(node.offsetWidth, node.offsetHeight) < target;

  return [
    ...shown('[dir=auto]:not(input)')
      .filter(isCutOff)
      .map(node => `cut off: ${node.textContent}`),
    ...shown(CONTROLS)
      .filter(node => !nameOf(node) || isSmall(node))
      .map(node => `unnamed or small: ${nameOf(node) || node.outerHTML}`),
  ];
}

/** Measures of how usable the screens are. */
export function inspection(phone) {
  return {
    // A tab that is still sliding in lies beyond the edge for a moment.
    seesNoFlaws: () =>
      eventually(async () =>
        assert.deepEqual(
          await phone.page.evaluate(findFlaws, sizes.target),
          [],
        ),
      ),

    /** How many taps `job` takes. */
    async tapsOf(job) {
      await phone.page.evaluate(() => {
        window.taps = 0;
        window.onpointerup = () => (window.taps += 1);
      });
      await job();
      return phone.page.evaluate(() => window.taps);
    },
  };
}
