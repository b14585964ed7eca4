import { create } from 'zustand';
import { createInOrder, failure } from '../../core/index.js';
import { readServerAddress } from '../../core/serverAddress.js';
import { enrol, login } from '../api/calls.js';
import { createClient } from '../api/client.js';
import { PIN_ATTEMPTS, PIN_PATTERN, pinMatches, protectPin } from './pin.js';
import { saved } from './saved.js';
import { createSignOuts } from './signOuts.js';
import { openWorkspace } from './workspace.js';

const LOCK_AFTER_MS = 5 * 60 * 1000;

/**
 * `phase` says which screens may show: 'loading', 'enrolment', 'signIn',
 * 'pinSetup', 'locked', 'ready', or 'broken' when storage would not open.
 * `notice` says why: 'session_expired', 'device_revoked', 'pin_failures', or
 * the code of the storage error.
 */
export function createSessionStore(app) {
  const { device } = app;
  const savedSession = saved(device.storage, 'session');
  const savedPin = saved(device.storage, 'pin');
  const signOuts = createSignOuts(device);
  const inOrder = createInOrder();
  // Without its `user` and `tokens`, a session is just the device's enrolment.
  let session = null;
  let pin = null;
  let leftAt = null;

  return create((set, get) => {
    const stateIn = (phase, notice = null) => ({
      phase,
      notice,
      server: session?.server ?? device.defaultServer,
      user: session?.user ?? null,
      device: session?.device ?? null,
      location: session?.location ?? null,
      hasPin: pin !== null,
      pinAttemptsLeft: PIN_ATTEMPTS - (pin?.failures ?? 0),
    });
    const show = (phase, notice) => set(stateIn(phase, notice));

    async function keepSession(next) {
      await savedSession.write(next);
      session = next;
    }

    /** Ends the present session, on the server too. */
    async function replaceSession(next) {
      if (session?.tokens) {
        await signOuts.add(session);
      }
      await keepSession(next);
      signOuts.send();
    }

    async function keepPin(next) {
      await savedPin.write(next);
      pin = next;
    }

    async function enter(phase) {
      await app.leave();
      await app.enter(
        await openWorkspace(device, session, {
          onTokens: tokens => keepSession({ ...session, tokens }),
          onRefused: code => inOrder(() => signOut(code)),
        }),
      );
      show(phase);
    }

    async function signOut(notice) {
      await keepPin(null);
      await replaceSession({ ...session, user: null, tokens: null });
      show(notice === 'device_revoked' ? 'enrolment' : 'signIn', notice);
      await app.leave();
    }

    async function authenticate(call, server, body) {
      const { accessToken, refreshToken, ...who } = await call(
        createClient({ ...device, server }),
        {
          ...body,
          username: body.username.trim(),
          deviceId: await device.getDeviceId(),
        },
      );
      await inOrder(async () => {
        await app.leave();
        await keepPin(null);
        const tokens = { accessToken, refreshToken };
        await replaceSession({ ...who, server, tokens });
        await enter('pinSetup');
      });
    }

    async function restore() {
      session = await savedSession.read();
      pin = await savedPin.read();
      signOuts.send();
      if (!session) {
        show('enrolment');
      } else if (!session.tokens || !pin) {
        // A session with no PIN yet would open to whoever picks the phone up.
        await signOut();
      } else if (pin.failures >= PIN_ATTEMPTS) {
        await signOut('pin_failures');
      } else {
        await enter('locked');
      }
    }

    device.watchForeground(isActive => {
      if (!isActive) {
        leftAt ??= device.now();
        return;
      }
      const away = leftAt === null ? 0 : device.now() - leftAt;
      leftAt = null;
      if (away < 0 || away >= LOCK_AFTER_MS) {
        if (get().phase === 'ready') {
          show('locked');
        } else if (get().phase === 'pinSetup') {
          get().signOut();
        }
      }
    });

    return {
      ...stateIn('loading'),

      start: () =>
        inOrder(restore).catch(error =>
          show('broken', error.code ?? 'unknown'),
        ),

      /** `{ url, host }` or `{ problem }`. */
      readServer: text => readServerAddress(text, { allowHttp: device.debug }),

      /** Rejects with the server's `code`, 'network', or the address's problem. */
      async enrol({ server, invitationCode, username, password }) {
        const { url, problem } = get().readServer(server);
        if (problem) {
          throw failure(problem, 'The server address cannot be used');
        }
        await authenticate(enrol, url, {
          invitationCode: invitationCode.trim(),
          username,
          password,
        });
      },

      signIn: ({ username, password }) =>
        authenticate(login, session.server, { username, password }),

      signOut: () => inOrder(() => signOut()),

      setPin: digits =>
        inOrder(async () => {
          if (!PIN_PATTERN.test(digits)) {
            throw failure('pin_invalid', 'A PIN has 4 to 6 digits');
          }
          if (get().phase === 'pinSetup') {
            const salt = await app.workspace().randomHex();
            await keepPin(protectPin(digits, salt));
            show('ready');
          }
        }),

      /** Whether the PIN was right. */
      unlock: digits =>
        inOrder(async () => {
          if (get().phase !== 'locked') {
            return get().phase === 'ready';
          }
          // Counted first, so that killing the app buys no extra guess.
          await keepPin({ ...pin, failures: pin.failures + 1 });
          const right = pinMatches(digits, pin);
          if (right) {
            await keepPin({ ...pin, failures: 0 });
            show('ready');
          } else if (pin.failures >= PIN_ATTEMPTS) {
            await signOut('pin_failures');
          } else {
            show('locked');
          }
          return right;
        }),

      showEnrolment: () => show('enrolment'),
      showSignIn: () => show(session ? 'signIn' : 'enrolment'),
      showPin: () => pin && show('locked'),
    };
  });
}
