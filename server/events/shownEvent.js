import { withIsoTimes } from '../http/isoTimes.js';
import { withNotes } from '../ledger/flags.js';

/** An event as the console's routes give it. */
export const shownEvent = ({ flagNotes, ...event }) =>
  withIsoTimes({ ...event, flags: withNotes({ ...event, flagNotes }) });
