import { mutate } from 'swr';
import { failure } from '../core/failure.js';

const TOKEN = 'administrator-token';

const UNREACHABLE =
  'The server cannot be reached. Check the connection and try again.';

/** Adds those of `query`'s values that are not empty. */
export function withQuery(path, query) {
  const given = Object.entries(query).filter(([, value]) => value);
  return given.length > 0 ? `${path}?${new URLSearchParams(given)}` : path;
}

// One company's data must not show to the next administrator in this tab.
function setToken(token) {
  if (token) {
    localStorage.setItem(TOKEN, token);
  } else {
    localStorage.removeItem(TOKEN);
  }
  window.location.reload();
}

window.addEventListener(
  'storage',
  ({ key }) => key === TOKEN && window.location.reload(),
);

export const isSignedIn = () => localStorage.getItem(TOKEN) !== null;

const unreachable = () => {
  throw failure('unreachable', UNREACHABLE, { isTemporary: true });
};

async function call(method, path, body, type) {
  const response = await fetch(`/admin/api${path}`, {
    method,
    body,
    headers: {
      authorization: `Bearer ${localStorage.getItem(TOKEN)}`,
      ...(body && { 'content-type': type }),
    },
  }).catch(unreachable);
  if (response.ok) {
    return response;
  }
  const { code, error, ...details } = await response.json().catch(unreachable);
  if (code === 'token_invalid') {
    setToken(undefined);
  }
  throw failure(code, error, {
    ...details,
    isTemporary: response.status >= 500,
  });
}

const json = async (...request) =>
  (await call(...request)).json().catch(unreachable);

const withJson = (method, path, body) =>
  json(method, path, JSON.stringify(body), 'application/json');

/** After a change, whatever is on the page is read again. */
async function changed(request) {
  const reply = await request;
  await mutate(() => true).catch(() => {});
  return reply;
}

export const read = path => json('GET', path);

export const send = (...request) => changed(withJson(...request));

export async function upload(path, file) {
  // A browser will not read a file that was saved again after it was chosen.
  const bytes = await file.arrayBuffer().catch(() => {
    throw failure('invalid', 'The file has changed. Choose it again.', {
      field: 'file',
    });
  });
  return changed(json('POST', path, bytes, 'text/csv'));
}

export async function download(path, filename) {
  const blob = await (await call('GET', path)).blob().catch(unreachable);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = filename;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function signIn(credentials) {
  setToken((await withJson('POST', '/login', credentials)).token);
}

export async function signOut() {
  // This browser forgets the token even when the server cannot be told.
  await call('POST', '/logout').catch(() => {});
  setToken(undefined);
}
