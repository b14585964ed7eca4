/** Work that several requests may ask for at once, and that should run only once. */
export function createSharedWork() {
  const underWay = new Map();
  return {
    /** Starts `work`, or joins the work of this name that is under way. */
    run(name, work) {
      if (!underWay.has(name)) {
        underWay.set(
          name,
          work().finally(() => underWay.delete(name)),
        );
      }
      return underWay.get(name);
    },
    allFinished: () => Promise.allSettled(underWay.values()),
  };
}
