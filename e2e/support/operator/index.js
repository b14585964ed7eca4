import { access } from './access.js';
import { inspection } from './inspection.js';
import { navigation } from './navigation.js';
import { records } from './records.js';
import { scanning } from './scanning.js';
import { screenOf } from './screen.js';

export { PIN } from './access.js';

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
    ...inspection(phone),
    ...records(screen, moves),
  };
}
