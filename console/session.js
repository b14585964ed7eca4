import { create } from 'zustand';

const TOKEN = 'administrator-token';
const ADMINISTRATOR = 'administrator-id';

/** `hasEnded` is true from the server's refusal of the token until the next sign-in. */
export const useSession = create(() => ({ hasEnded: false }));

export const sessionToken = () => localStorage.getItem(TOKEN);

const openedBy = sessionToken() && localStorage.getItem(ADMINISTRATOR);

// The same administrator carries on where they were. Anyone else gets a fresh
// page, so that one company's data never shows to another.
function followSession() {
  if (sessionToken() && localStorage.getItem(ADMINISTRATOR) === openedBy) {
    useSession.setState({ hasEnded: false });
  } else {
    window.location.reload();
  }
}

window.addEventListener(
  'storage',
  ({ key }) => key === TOKEN && followSession(),
);

export function startSession({ token, user }) {
  localStorage.setItem(ADMINISTRATOR, user.id);
  localStorage.setItem(TOKEN, token);
  followSession();
}

export function forgetSession() {
  localStorage.removeItem(ADMINISTRATOR);
  localStorage.removeItem(TOKEN);
  followSession();
}
