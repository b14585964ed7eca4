import { byStepOrder } from '../../core/index.js';

const earlier = (a, b) => (a && byStepOrder(a, b) < 0 ? a : b);

function addRows(history, key, from, to, missing, story) {
  const rows = history.codes.get(key)?.rows;
  if (!rows) {
    missing.push(key);
  }
  rows?.forEach((row, at) => {
    const start = from && byStepOrder(row, from) <= 0 ? from : row;
    const end = earlier(rows[at + 1], to);
    if (byStepOrder(start, end) < 0) {
      story.push({ row, before: rows[at - 1]?.entry, isNew: start === row });
      if (row.entry.parentKey) {
        addRows(history, row.entry.parentKey, start, end, missing, story);
      }
    }
  });
  return story;
}

/**
 * For each code, its own rows between two moments, and those of its containers
 * while it was inside them. Each is `{ row, before, isNew }`: `before` is the
 * entry that it replaced, and it is not new if it was in force already.
 */
export async function storiesOf(history, keys, from, to) {
  let stories;
  await history.readUntilFound(missing => {
    stories = keys.map(key => addRows(history, key, from, to, missing, []));
  });
  return stories;
}
