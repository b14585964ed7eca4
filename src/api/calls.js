import { TIMEOUT_MS } from './client.js';

// A slow uplink gets time in proportion to what it carries.
const UPLOAD_MS_PER_CODE = 5;
const BULK_TIMEOUT_MS = 5 * 60 * 1000;

const isSession = reply => reply.accessToken && reply.device && reply.location;

// A server that no longer has this event answers 'history_lost'.
const lastEventHeader = lastEventId =>
  lastEventId && { 'X-Last-Event': lastEventId };

export const enrol = (client, body) =>
  client.post('/enrol', body, { expects: isSession });

export const login = (client, body) =>
  client.post('/login', body, { expects: isSession });

export const logout = (client, refreshToken) =>
  client.post(
    '/logout',
    { refreshToken },
    { expects: reply => reply.status === 'signed_out' },
  );

/** The calls that need a session, over `request` from `withSession`. */
export function sessionCalls(request) {
  // Each takes its copy's ETag, and gives `{ data, tag }`, or null if that copy stands.
  const ifChanged = config => tag =>
    request({ ...config, tagged: true, headers: { 'If-None-Match': tag } });
  const list = (url, timeout) =>
    ifChanged({ url, timeout, expects: Array.isArray });
  return {
    config: ifChanged({ url: '/config', expects: c => c.enabledOps }),
    locations: list('/locations'),
    pickLists: list('/picklists'),
    partners: list('/partners', BULK_TIMEOUT_MS),
    deliveries: list('/deliveries'),
    holds: list('/holds'),
    products: list('/products', BULK_TIMEOUT_MS),

    counts: () => request({ url: '/counts', expects: Array.isArray }),

    time: () => request({ url: '/health', expects: reply => reply.serverTime }),

    stock: (locationId, cursor, lastEventId) =>
      request({
        url: '/stock',
        params: { locationId, cursor },
        headers: lastEventHeader(lastEventId),
        expects: page => Array.isArray(page.entries) && page.cursor,
      }),

    sendEvent: (data, lastEventId) =>
      request({
        method: 'post',
        url: '/events',
        headers: lastEventHeader(lastEventId),
        data,
        timeout: TIMEOUT_MS + UPLOAD_MS_PER_CODE * data.codes.length,
        expects: reply => reply.id === data.id && reply.status === 'synced',
      }),

    sendDiagnostics(part) {
      const data = new FormData();
      data.append('file', part);
      return request({
        method: 'post',
        url: '/diagnostics',
        data,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: BULK_TIMEOUT_MS,
        expects: reply => reply.id,
      });
    },
  };
}
