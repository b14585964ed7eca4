import { setTimeout as sleep } from 'node:timers/promises';

// Long, because a slow machine must not fail a test that is only waiting.
export const PATIENCE_MS = 30000;

/** Repeats `attempt` until it stops throwing, and gives its result. */
export async function eventually(attempt) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(50);
    }
  }
}
