/**
 * Wraps `work` so that one run is under way at a time. Callers who arrive
 * during a run share the next, since the present one may have begun before their change.
 */
export function coalesce(work) {
  let running = Promise.resolve();
  let next;
  return () => {
    next ??= running.then(() => {
      next = undefined;
      const result = work();
      running = result.catch(() => {});
      return result;
    });
    return next;
  };
}
