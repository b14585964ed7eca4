import { dayOf } from './docNumber.js';

const MAX_ID_LENGTH = 64;

export const MAX_COUNT_NAME_LENGTH = MAX_ID_LENGTH - 'YYYY-MM-DD '.length;

/** The id that colleagues arrive at by typing one name on one day, or null for no name. */
export function countIdFor(name, time) {
  const words = name.normalize().trim().toLowerCase().replace(/\s+/g, ' ');
  return words ? `${dayOf(time)} ${words}`.slice(0, MAX_ID_LENGTH) : null;
}
