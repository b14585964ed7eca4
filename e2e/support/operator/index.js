import { access } from './access.js';
import { navigation } from './navigation.js';
import { records } from './records.js';
import { scanning } from './scanning.js';
import { screenOf } from './screen.js';

export { PIN } from './access.js';
export { say } from './screen.js';

/** What an operator does with a phone. The app's selectors are all in this folder. */
export function operatorOf(phone) {
  const screen = screenOf(phone);
  const moves = navigation(screen);
  return {
    phone,
    ...screen,
    ...moves,
    ...access(phone, screen),
    ...scanning(phone, screen, moves),
    ...records(screen, moves),
  };
}
