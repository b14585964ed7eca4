import { replaceRows } from './sql.js';

// A list's ETag is kept beside it, under its kind with this ending.
const TAG = ' tag';

/** The cached copies of what the administrator sets, as lists by kind. */
export const referenceTable = db => ({
  /** `{ lists, tags }`, each by kind. */
  async read() {
    const rows = await db.query(
      'SELECT kind, value FROM reference ORDER BY rowid',
      [],
    );
    const lists = {};
    const tags = {};
    for (const { kind, value } of rows) {
      if (kind.endsWith(TAG)) {
        tags[kind.slice(0, -TAG.length)] = JSON.parse(value);
      } else {
        (lists[kind] ??= []).push(JSON.parse(value));
      }
    }
    return { lists, tags };
  },

  write: (kind, items, tag = null) =>
    db.batch([
      ['DELETE FROM reference WHERE kind IN (?, ?)', [kind, kind + TAG]],
      ...replaceRows(
        'reference',
        ['kind', 'value'],
        [
          [kind + TAG, JSON.stringify(tag)],
          ...items.map(item => [kind, JSON.stringify(item)]),
        ],
      ),
    ]),
});
