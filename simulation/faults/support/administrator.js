import { setTimeout as sleep } from 'node:timers/promises';
import {
  container,
  fileOf,
  packing,
  shipping,
  unit,
} from '../../../server/deliveries/testing/files.js';
import { send } from './client.js';

const RETRY_MS = 200;
const PATIENCE_MS = 15000;

/** A supplier's `file` for one `pallet` of `units`. `more` may say where it goes `to`. */
export function supplierPallet(number, length, more) {
  const pallet = container(number);
  const units = Array.from({ length }, (_, at) => unit(`${number}-${at}`));
  const time = Date.now() - 3600000;
  const file = fileOf([
    packing(time, pallet, units),
    shipping(time + 1, [pallet], { despatch: `D${number}`, ...more }),
  ]);
  return { pallet, units, file };
}

/** Someone in the console, who keeps trying each thing until a reply gets through. */
export async function signInAdministrator(t, { demo }, url) {
  const api = `${url}/admin/api`;
  const login = await send(`${api}/login`, JSON.stringify(demo.admin));
  const { token } = login.body;
  const acknowledged = new Set();

  async function persist(path, body, type, isDone) {
    const attempt = () =>
      Promise.race([
        send(api + path, body, { token, type }).then(isDone, () => false),
        sleep(PATIENCE_MS, false, { ref: false }),
      ]);
    while (!t.signal.aborted && !(await attempt())) {
      await sleep(RETRY_MS);
    }
  }

  return {
    token,
    /** The ids of the events whose void got a 200. */
    acknowledged,

    /** Waits for the event to arrive. Only a second void's refusal is surely our server's. */
    voidEvent: id =>
      persist(
        `/events/${id}/void`,
        JSON.stringify({ reason: 'Scanned by mistake' }),
        'application/json',
        ({ status, body }) => {
          if (status === 200) {
            acknowledged.add(id);
          }
          return body.code === 'already_voided';
        },
      ),

    importFile: file =>
      persist(
        '/deliveries/import',
        file,
        'application/xml',
        ({ body }) => body.deliveries,
      ),
  };
}
