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
