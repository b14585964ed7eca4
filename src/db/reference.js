import { replaceRows } from './sql.js';

/** The cached copies of what the administrator sets, as lists by kind. */
export const referenceTable = db => ({
  async read() {
    const rows = await db.query(
      'SELECT kind, value FROM reference ORDER BY rowid',
      [],
    );
    const lists = {};
    for (const { kind, value } of rows) {
      (lists[kind] ??= []).push(JSON.parse(value));
    }
    return lists;
  },

  write: (kind, items) =>
    db.batch([
      ['DELETE FROM reference WHERE kind = ?', [kind]],
      ...replaceRows(
        'reference',
        ['kind', 'value'],
        items.map(item => [kind, JSON.stringify(item)]),
      ),
    ]),
});
