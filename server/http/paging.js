import { INTEGER, listOf, objectOf, RECORD, TEXT } from './schemas.js';

export const PAGE_SIZE = 100;

/** The schema of a reply that has a page of items in `field`, and a cursor unless it is the last. */
export const pageOf = (field, item = RECORD, more) =>
  objectOf({ [field]: listOf(item) }, { cursor: TEXT, ...more });

/** `{ rows, cursor }`, from `read(limit)` and the `cursorAfter` a page's last row. */
export async function readPage(read, cursorAfter, size = PAGE_SIZE) {
  const rows = await read(size + 1);
  return {
    rows: rows.slice(0, size),
    cursor: rows[size] && String(cursorAfter(rows[size - 1])),
  };
}

/** The query of a list whose cursor is the number of rows before the page. */
export const OFFSET = {
  cursor: { ...INTEGER, minimum: 0, maximum: 1e9, default: 0 },
};

/** A page of such a list, from `read({ offset, limit })`. */
export const readPageAt = (offset, read) =>
  readPage(
    limit => read({ offset, limit }),
    () => offset + PAGE_SIZE,
  );
