import { MAX_CODES_PER_EVENT } from '../../core/limits.js';
import { ApiError } from '../errors.js';

// Three bytes of JSON can become sixty of memory, so bytes alone are no limit.
// The largest event has an object for each code, and a report's two lists.
const MAX_CONTAINERS = 2 * MAX_CODES_PER_EVENT;
const MAX_VALUES = 16 * MAX_CODES_PER_EVENT;

const [QUOTE, BACKSLASH, COMMA, BRACE, BRACKET] = Buffer.from('"\\,{[');

/** Refuses JSON that holds more than any request needs, without parsing it. */
export function checkJsonSize(bytes) {
  let containers = 0;
  let values = 0;
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      while (++at < bytes.length && bytes[at] !== QUOTE) {
        if (bytes[at] === BACKSLASH) {
          at += 1;
        }
      }
    } else if (
      byte === COMMA
        ? ++values > MAX_VALUES
        : (byte === BRACE || byte === BRACKET) && ++containers > MAX_CONTAINERS
    ) {
      throw new ApiError(
        413,
        'too_large',
        `The request holds too many values. An event has at most ${MAX_CODES_PER_EVENT} codes.`,
      );
    }
  }
}
