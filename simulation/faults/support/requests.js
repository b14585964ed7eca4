import assert from 'node:assert/strict';
import { eventually } from '../../../e2e/support/eventually.js';

/** A list that gains `{ url, ms, failure }` as each request of these phones ends. */
export function watchRequests(phones) {
  const requests = [];
  async function intercept(config, send) {
    const start = performance.now();
    let failure;
    try {
      return await send(config);
    } catch (error) {
      failure = String(error.response?.status ?? error.code);
      throw error;
    } finally {
      requests.push({
        url: config.url,
        ms: performance.now() - start,
        failure,
      });
    }
  }
  phones.forEach(phone => (phone.intercept = intercept));
  return requests;
}

/** Waits for a request to `url` to fail, and checks how the first did. */
export async function seesFailure(requests, url, expected) {
  const failure = await eventually(
    () => requests.find(one => one.url === url && one.failure).failure,
  );
  assert.equal(failure, expected);
}

/** How many requests failed and why, and how long the slowest took. */
export function describeRequests(requests) {
  const causes = new Map();
  const failed = requests.filter(({ failure }) => failure);
  for (const { url, failure } of failed) {
    const cause = `${url} ${failure}`;
    causes.set(cause, (causes.get(cause) ?? 0) + 1);
  }
  const why = Array.from(causes, ([cause, count]) => ` (${count} × ${cause})`);
  const longest = requests.reduce((most, { ms }) => Math.max(most, ms), 0);
  return `${failed.length} of ${requests.length} requests failed${why.join('')}; the slowest took ${(longest / 1000).toFixed(1)} s`;
}
