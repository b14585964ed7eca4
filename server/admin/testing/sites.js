import { DAY_MS } from '../../../core/limits.js';
import { eventBody } from '../../ledger/testing/events.js';
import { enrolOperator, postEvent, succeeded } from '../../testing/index.js';

const GAP_MS = 10 * 60 * 1000;

/**
 * A phone at each of the sample's sites, as a function `(op, keys, options)` that
 * uploads an event and gives the reply. Events follow one another from yesterday on.
 */
export async function phonesAtSites(server) {
  let time = Date.now() - DAY_MS;
  async function phoneOf(operator) {
    const session = await enrolOperator(server, operator);
    function send(op, keys, options) {
      time += GAP_MS;
      const body = eventBody(session, op, keys, { at: time, ...options });
      return succeeded(postEvent(server, session, body));
    }
    return Object.assign(send, { session, gln: session.location.gln });
  }
  return {
    warehouse: await phoneOf(0),
    factory: await phoneOf(2),
    distribution: await phoneOf(3),
  };
}

/** The option of `eventBody` that gives every code this lot and expiry date. */
export const ofLot = (lot, expiry = '2039-06-30') => ({
  label: () => ({ lot, expiry }),
});
