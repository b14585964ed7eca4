import {
  epcUri,
  labelOf,
  MAX_NESTING,
  skippedKeysOf,
} from '../../core/index.js';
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
export function rejectionOf({ event, steps, outcomes }, prefixes) {
  const causes = new Map(
    steps
      .map(({ key, position }) => [key, outcomes[position].skipped])
      .filter(([, skipped]) => skipped),
  );
  const skipped = skippedKeysOf(steps, outcomes);
  const keys = skipped.slice(0, MAX_KEYS_NAMED);
  const [key] = keys;
  const cause = causes.get(key);
  const others = skipped.length - 1;
  return new ApiError(
    422,
    cause === 'destroyed' ? 'code_destroyed' : cause,
    `${labelOf(key)} ${CAUSES[cause](key, event)} (${epcUri(key, prefixes)}).` +
      (others > 0 ? ` ${others} more cannot be accepted either.` : ''),
    {
      keys,
      eventTime: new Date(event.eventTime).toISOString(),
    },
  );
}
