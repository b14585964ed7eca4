const contentOf = ({ time, parent, codes, facts }) =>
  JSON.stringify([time, parent, codes.toSorted((a, b) => a - b), facts]);

/**
 * A file's events less those declared in error. A declaration repeats the event
 * that it withdraws, so that one is found by its id, or else by its content.
 */
export function standingEvents(events, ignored) {
  const declarations = events.filter(event => event.isInError);
  const ids = new Set(declarations.map(event => event.id));
  const foundIds = new Set(
    events
      .filter(({ id, isInError }) => id && !isInError && ids.has(id))
      .map(event => event.id),
  );
  const times = new Set();
  // Each withdraws one event: a correction may differ only in what is not read.
  const unmatched = new Map();
  for (const event of declarations.filter(({ id }) => !foundIds.has(id))) {
    const content = contentOf(event);
    times.add(event.time);
    unmatched.set(content, (unmatched.get(content) ?? 0) + 1);
  }

  function isWithdrawn(event) {
    if (event.id) {
      return ids.has(event.id);
    }
    const content = times.has(event.time) && contentOf(event);
    const left = unmatched.get(content);
    return left > 0 && Boolean(unmatched.set(content, left - 1));
  }

  declarations.forEach(({ line, facts }) =>
    ignored.note('declared_in_error', line, facts.bizStep ?? facts.type),
  );
  return events.filter(event => !event.isInError && !isWithdrawn(event));
}
