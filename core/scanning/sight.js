export const OUT_OF_VIEW_MS = 1500;

/**
 * A camera reports a label on every frame. The function returned is true only
 * when a label is presented: first seen, or seen again after being out of view.
 */
export function createSight() {
  const lastSeen = new Map();
  return (label, time) => {
    for (const [other, seen] of lastSeen) {
      if (Math.abs(time - seen) < OUT_OF_VIEW_MS) {
        break;
      }
      lastSeen.delete(other);
    }
    // Deleting first keeps the map in order of last sighting.
    const wasInView = lastSeen.delete(label);
    lastSeen.set(label, time);
    return !wasInView;
  };
}
