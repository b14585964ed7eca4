import { setTimeout as sleep } from 'node:timers/promises';
import { send } from './client.js';

const RETRY_MS = 200;
const ALREADY_VOIDED = 409;

/** Signs in to the console's API of the server at `url`. */
export async function signInAdministrator(t, { demo }, url) {
  const login = await send(
    `${url}/admin/api/login`,
    JSON.stringify(demo.admin),
  );
  const { token } = login.body;
  const acknowledged = [];
  return {
    token,
    /** The events that the server has said are voided. */
    acknowledged,

    /** Keeps trying until the event has arrived and a reply gets through. */
    async voidEvent(id) {
      const body = JSON.stringify({ reason: 'Scanned by mistake' });
      const attempt = () =>
        send(`${url}/admin/api/events/${id}/void`, body, { token }).then(
          ({ status }) => status === 200 || status === ALREADY_VOIDED,
          () => false,
        );
      while (!t.signal.aborted && !(await attempt())) {
        await sleep(RETRY_MS);
      }
      acknowledged.push(id);
    },
  };
}
