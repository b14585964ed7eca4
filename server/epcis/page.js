import { walkRecords } from './walk.js';

export const MAX_PER_PAGE = 1000;

/** An event is never split, so a larger one gets a page of its own. */
export const MAX_CODES_PER_PAGE = 10000;

export const PAGE_TOKEN = '^\\d{1,15}_-?\\d{1,15}_\\d{1,15}$';

const tokenOf = ({ upTo, eventTime, sequence }) =>
  [upTo, eventTime, sequence].join('_');

function placeOf(token) {
  const [upTo, eventTime, sequence] = token.split('_').map(Number);
  return { upTo, eventTime, sequence };
}

/** `{ rows, nextPageToken }`, with no token on the last page. Rows have no bodies. */
export async function readRecordPage(
  reader,
  filter,
  { perPage = MAX_PER_PAGE, token },
) {
  const limit = Math.min(perPage, MAX_PER_PAGE);
  const rows = [];
  let codes = 0;
  for await (const row of walkRecords(
    reader,
    filter,
    token && placeOf(token),
  )) {
    codes += row.codeCount;
    const isFull =
      rows.length === limit || (rows.length > 0 && codes > MAX_CODES_PER_PAGE);
    if (isFull) {
      return { rows, nextPageToken: tokenOf(row) };
    }
    rows.push(row);
  }
  return { rows };
}

/** The rows of each page in turn. */
export async function* allPages(reader, filter) {
  let page = {};
  do {
    page = await readRecordPage(reader, filter, { token: page.nextPageToken });
    yield page.rows;
  } while (page.nextPageToken);
}
