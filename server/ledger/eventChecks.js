import { flagLeftSite } from '../accounts/deviceSites.js';
import { checkDelivery } from '../deliveries/checkDelivery.js';
import { flagHeld } from '../lots/flagHeld.js';
import { countPick } from '../pickLists/countPick.js';
import { readDecided } from './decidedEvent.js';
import { reviewFlags } from './flags.js';
import { raiseVersion } from './scope.js';

/**
 * What else follows an event, in the transaction that accepts it, voids it or
 * decides any of its steps again. History is stored by then. Each is
 * `async (scope, decided, { flags, checkAgain })`: it may add to `flags`, and
 * have other events checked by their ids.
 */
export const EVENT_CHECKS = [flagLeftSite, flagHeld, checkDelivery, countPick];

/** Runs the checks on stored events, after a change to something that they read. */
export async function checkEventsAgain(scope, ids) {
  await raiseVersion(scope);
  await reviewFlags(scope, ids, id => readDecided(scope, id), EVENT_CHECKS);
}
