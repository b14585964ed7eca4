import { failure } from '../core/failure.js';
import { refresh } from './refresh.js';
import {
  forgetSession,
  sessionToken,
  startSession,
  useSession,
} from './session.js';

const UNREACHABLE =
  'The server cannot be reached. Check the connection and try again.';
const SESSION_ENDED =
  'This was not done, since the session had ended. Try again.';
const TOO_LARGE = {
  code: 'too_large',
  error: 'This is too large for the proxy in front of the server.',
};

/** Adds those of `query`'s values that are not empty. */
export function withQuery(path, query) {
  const given = Object.entries(query).filter(([, value]) => value);
  return given.length > 0 ? `${path}?${new URLSearchParams(given)}` : path;
}

const unreachable = () => {
  throw failure('unreachable', UNREACHABLE, { isTemporary: true });
};

async function refusalOf(response) {
  const isTemporary = response.status >= 500;
  // A proxy in front of the server may have a lower limit, and no JSON.
  const { code, error, ...details } = await response
    .json()
    .catch(() => (response.status === 413 ? TOO_LARGE : unreachable()));
  return code === 'token_invalid'
    ? failure(code, SESSION_ENDED, { isTemporary: true })
    : failure(code, error, { ...details, isTemporary });
}

async function call(method, path, body, type) {
  const token = sessionToken();
  const response = await fetch(`/admin/api${path}`, {
    method,
    body,
    headers: {
      authorization: `Bearer ${token}`,
      ...(body && { 'content-type': type }),
    },
  }).catch(unreachable);
  if (response.ok) {
    return response;
  }
  const refusal = await refusalOf(response);
  if (refusal.code === 'token_invalid' && token === sessionToken()) {
    useSession.setState({ hasEnded: true });
  }
  throw refusal;
}

const json = async (...request) =>
  (await call(...request)).json().catch(unreachable);

const withJson = (method, path, body) =>
  json(method, path, JSON.stringify(body), 'application/json');

/** After a change, whatever is on the page is read again. */
async function changed(request) {
  const reply = await request;
  await refresh();
  return reply;
}

export const read = path => json('GET', path);

export const send = (...request) => changed(withJson(...request));

export async function sendFile(path, file, type) {
  // A browser will not read a file that was saved again after it was chosen.
  const bytes = await file.arrayBuffer().catch(() => {
    throw failure('invalid', 'The file has changed. Choose it again.', {
      field: 'file',
    });
  });
  return json('POST', path, bytes, type);
}

export const upload = (...request) => changed(sendFile(...request));

export async function download(path, filename) {
  const blob = await (await call('GET', path)).blob().catch(unreachable);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = filename;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function signIn(credentials) {
  startSession(await withJson('POST', '/login', credentials));
}

export async function signOut() {
  // This browser forgets the token even when the server cannot be told.
  await call('POST', '/logout').catch(() => {});
  forgetSession();
}
