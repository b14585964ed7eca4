import { walkEvents } from './walk.js';

export const MAX_PER_PAGE = 1000;

/** An event is never split, so a larger one gets a page of its own. */
export const MAX_CODES_PER_PAGE = 10000;

const NUMBER = '\\d{1,15}';

export const PAGE_TOKEN = `^${NUMBER}_-?${NUMBER}_${NUMBER}_(own|[0-9a-f-]{36})$`;

const tokenOf = ({ upTo, time, version, part }) =>
  [upTo, time, version, part].join('_');

function placeOf(token) {
  const [upTo, time, version, part] = token.split('_');
  return {
    upTo: Number(upTo),
    time: Number(time),
    version: Number(version),
    part,
  };
}

const codesIn = event =>
  Math.max(
    (event.epcList ?? event.childEPCs).length,
    event['sct:scans']?.length ?? 0,
  );

/** `{ events, nextPageToken }`, with no token on the last page. */
export async function readPage(app, tenantId, filter, { perPage, token }) {
  const limit = Math.min(perPage, MAX_PER_PAGE);
  const walk = walkEvents(app, tenantId, filter, {
    start: token && placeOf(token),
    wanted: limit + 1,
  });
  const events = [];
  let codes = 0;
  for await (const { event, place } of walk) {
    codes += codesIn(event);
    const isFull =
      events.length === limit ||
      (events.length > 0 && codes > MAX_CODES_PER_PAGE);
    if (isFull) {
      return { events, nextPageToken: tokenOf(place) };
    }
    events.push(event);
  }
  return { events };
}
