import { walkRecords } from './walk.js';

export const MAX_PER_PAGE = 1000;

/** An event is never split, so a larger one gets a page of its own. */
export const MAX_CODES_PER_PAGE = 10000;

export const PAGE_TOKEN = '^\\d{1,15}$';

/** `{ events, nextPageToken }`, with no token on the last page. */
export async function readPage(app, tenantId, filter, { perPage, token }) {
  const limit = Math.min(perPage, MAX_PER_PAGE);
  const events = [];
  let codes = 0;
  for await (const record of walkRecords(
    app,
    tenantId,
    filter,
    Number(token ?? 0),
  )) {
    codes += record.codeCount;
    const isFull =
      events.length === limit ||
      (events.length > 0 && codes > MAX_CODES_PER_PAGE);
    if (isFull) {
      return { events, nextPageToken: String(record.sequence) };
    }
    events.push(JSON.parse(record.body));
  }
  return { events };
}
