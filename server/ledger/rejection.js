import { epcUri, labelOf, MAX_NESTING } from '../../core/index.js';
import { ApiError } from '../errors.js';

const MAX_KEYS_NAMED = 1000;

const CAUSES = {
  destroyed: () => 'was destroyed and cannot come back into stock',
  cycle: (key, { parentKey }) =>
    key === parentKey
      ? 'cannot be packed inside itself'
      : `cannot be packed into ${labelOf(parentKey)}, which is inside it`,
  too_deep: () => `would be nested more than ${MAX_NESTING} levels deep`,
};

/** The 422 for an event with an impossible step. `keys` lets the app mark the rows. */
export function rejectionOf(event, { flags, effect }, prefixes) {
  const { flag, keys } = flags.find(found => found.flag in CAUSES);
  const [key] = keys;
  const others = effect.skipped.length - 1;
  return new ApiError(
    422,
    flag === 'destroyed' ? 'code_destroyed' : flag,
    `${labelOf(key)} ${CAUSES[flag](key, event)} (${epcUri(key, prefixes)}).` +
      (others > 0 ? ` ${others} more cannot be accepted either.` : ''),
    {
      keys: effect.skipped.slice(0, MAX_KEYS_NAMED),
      eventTime: new Date(event.eventTime).toISOString(),
    },
  );
}
