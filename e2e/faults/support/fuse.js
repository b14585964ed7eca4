import { setTimeout as sleep } from 'node:timers/promises';

const BLOWN = 'the fuse has blown';

// The work may end before it has taken that many steps.
const LONGEST_WAIT_MS = 2000;

/** Runs in the page. A step is a call to the database or to the server. */
function limitSteps([steps, lastWords]) {
  let left = steps;
  function count(prototype, method, isStep) {
    const send = prototype[method];
    prototype[method] = function counted(...args) {
      if (!isStep(...args)) {
        send.apply(this, args);
      } else if (left > 0) {
        send.apply(this, args);
        if (--left === 0) {
          console.debug(lastWords);
        }
      }
    };
  }
  count(Worker.prototype, 'postMessage', ({ path }) =>
    ['query', 'batch'].includes(path?.[0]),
  );
  count(XMLHttpRequest.prototype, 'send', () => true);
}

/**
 * Runs `action`, and lets the page take only so many more steps. A kill from
 * outside is too slow to land inside work that takes milliseconds.
 */
export async function stopAfter({ page }, steps, action) {
  const blown = new Promise(resolve =>
    page.on('console', line => line.text() === BLOWN && resolve()),
  );
  await page.evaluate(limitSteps, [steps, BLOWN]);
  await action();
  await Promise.race([blown, sleep(LONGEST_WAIT_MS)]);
}
