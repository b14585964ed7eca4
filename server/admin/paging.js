import { PAGE_SIZE } from './limits.js';
import { INTEGER } from './schemas.js';

/** The cursor of a list that is paged by position. */
export const POSITION = { ...INTEGER, minimum: 0, maximum: 1e9, default: 0 };

/**
 * One page as `{ [field], cursor }`. `read({ offset, limit })` gives `{ rows }`,
 * and whatever else it gives is passed on.
 */
export async function pageAt(offset, field, read) {
  const { rows, ...rest } = await read({ offset, limit: PAGE_SIZE + 1 });
  return {
    ...rest,
    [field]: rows.slice(0, PAGE_SIZE),
    cursor: rows.length > PAGE_SIZE ? String(offset + PAGE_SIZE) : undefined,
  };
}
