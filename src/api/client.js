import axios from 'axios';
import { jwtDecode } from 'jwt-decode';
import { failure } from '../../core/index.js';

export const TIMEOUT_MS = 10000;
const REFRESH_MARGIN_MS = 30000;
const NOT_MODIFIED = 304;

/** Only a reply in our own error format has a `status`; a portal's page has none. */
function toFailure(error) {
  const { status, data } = error.response ?? {};
  return typeof data?.code === 'string' && typeof data.error === 'string'
    ? failure(data.code, data.error, { status, details: data })
    : failure('network', error.message);
}

// Only these, from our own server, say that trying again cannot help.
export const isRejection = error => [400, 413, 422].includes(error.status);

/** A Wi-Fi portal answers 200 too, so each call says what its reply looks like. */
function checkReply({ status, headers, data, config }) {
  if (config.tagged && status === NOT_MODIFIED) {
    return null;
  }
  if (!data || typeof data !== 'object' || !config.expects(data)) {
    throw failure('network', `The reply to ${config.url} is not our server's`);
  }
  return config.tagged ? { data, tag: headers.etag } : data;
}

export function createClient({ server, appVersion, adapter }) {
  const client = axios.create({
    baseURL: server,
    timeout: TIMEOUT_MS,
    headers: { 'X-App-Version': appVersion },
    validateStatus: status => status < 300 || status === NOT_MODIFIED,
    adapter,
  });
  client.interceptors.response.use(checkReply, error =>
    Promise.reject(toFailure(error)),
  );
  return client;
}

/**
 * Requests that carry the session's token. One refresh runs at a time, and only
 * the server's refusal of it ends the session.
 */
export function withSession(client, { tokens, now, onTokens, onRefused }) {
  let current = tokens;
  let refreshing;

  async function refresh() {
    try {
      const reply = await client.post(
        '/refresh',
        { refreshToken: current.refreshToken },
        { expects: data => data.accessToken && data.refreshToken },
      );
      current = {
        accessToken: reply.accessToken,
        refreshToken: reply.refreshToken,
      };
      await onTokens(current);
    } catch (error) {
      if (error.status === 401) {
        await onRefused(error.code);
      }
      throw error;
    } finally {
      refreshing = undefined;
    }
  }

  async function replace(stale) {
    if (current.accessToken === stale) {
      await (refreshing ??= refresh());
    }
    return current.accessToken;
  }

  async function accessToken() {
    const token = current.accessToken;
    const expiring = jwtDecode(token).exp * 1000 < now() + REFRESH_MARGIN_MS;
    return expiring ? replace(token) : token;
  }

  async function request(config) {
    const send = token =>
      client.request({
        ...config,
        headers: { ...config.headers, Authorization: `Bearer ${token}` },
      });
    const token = await accessToken();
    try {
      return await send(token);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      return send(await replace(token));
    }
  }

  return { request, accessToken };
}
