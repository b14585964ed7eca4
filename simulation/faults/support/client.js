import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { eventBody, item } from '../../../server/ledger/testing/events.js';

/**
 * Begins a request, JSON unless `type` says otherwise. The caller writes its
 * body. `reply` gives `{ status, body }` as soon as the server has answered.
 */
export function beginRequest(url, options) {
  const {
    method = 'POST',
    token,
    type = 'application/json',
    headers,
  } = options;
  const request = http.request(url, {
    method,
    headers: {
      'content-type': type,
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const reply = once(request, 'response').then(async ([response]) => ({
    status: response.statusCode,
    body: await json(response),
  }));
  return { request: request.on('error', () => {}), reply };
}

export function send(url, body, options = {}) {
  const { request, reply } = beginRequest(url, options);
  request.end(body);
  return reply;
}

/** An enrolled device with no app. `upload(body)` posts an event and gives the status. */
export async function enrolClient(
  deployment,
  { url },
  deviceId = 'phone',
  operator = 0,
) {
  const enrolment = { ...(await deployment.enrolment(operator)), deviceId };
  const { body: session } = await send(
    `${url}/enrol`,
    JSON.stringify(enrolment),
  );
  const token = session.accessToken;
  let drawn = 0;
  return {
    session,
    token,
    upload: async body => (await send(`${url}/events`, body, { token })).status,

    /** The body of a receipt of new codes. */
    receiptOf(length) {
      const keys = Array.from({ length }, () => item(`${deviceId}-${drawn++}`));
      return Buffer.from(JSON.stringify(eventBody(session, 'receipt', keys)));
    },
  };
}
