import rateLimit from '@fastify/rate-limit';
import fp from 'fastify-plugin';
import { ApiError } from '../errors.js';

const WINDOW_MS = 5 * 60 * 1000;
export const MAX_FAILURES_PER_TARGET = 10;
export const MAX_FAILURES_PER_ADDRESS = 1000;

const isRefusal = error => error instanceof ApiError && error.status < 500;

/**
 * `app.limitFailures(request, reply, target, attempt)` runs a sign-in, and
 * counts it only if it is refused. `target` names what is being guessed at, and
 * its limit is tight. The address has a wide one, since a warehouse shares it.
 */
export default fp(async function attempts(app) {
  await app.register(rateLimit, { global: false, timeWindow: WINDOW_MS });
  app.decorateRequest('signInTarget', '');
  const limits = [
    app.createRateLimit({ max: MAX_FAILURES_PER_ADDRESS }),
    app.createRateLimit({
      max: MAX_FAILURES_PER_TARGET,
      keyGenerator: request => request.signInTarget,
    }),
  ];

  app.decorate('limitFailures', async (request, reply, target, attempt) => {
    request.signInTarget = JSON.stringify([request.routeOptions.url, target]);
    // Counting first and refunding later stops guesses that are sent together.
    const counted = [];
    const refund = () =>
      Promise.all(counted.map(limit => limit(request, { refund: true })));
    for (const limit of limits) {
      const { isExceeded, ttlInSeconds } = await limit(request);
      counted.push(limit);
      if (isExceeded) {
        await refund();
        reply.header('retry-after', ttlInSeconds);
        throw new ApiError(
          429,
          'rate_limited',
          `Too many failed attempts. Try again in ${Math.ceil(ttlInSeconds / 60)} min.`,
        );
      }
    }
    try {
      const result = await attempt();
      await refund();
      return result;
    } catch (error) {
      if (!isRefusal(error)) {
        await refund();
      }
      throw error;
    }
  });
});
