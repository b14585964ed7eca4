import { listOf, objectOf, TEXT } from '../http/schemas.js';
import { withNotes } from '../ledger/flags.js';
import { withIsoTimes } from './schemas.js';

export const PAGE_SIZE = 100;

export const RECORD = { type: 'object', additionalProperties: true };

export const pageOf = field =>
  objectOf({ [field]: listOf(RECORD) }, { cursor: TEXT });

/** An event as the console's routes give it. */
export const shownEvent = ({ flagNotes, ...event }) =>
  withIsoTimes({ ...event, flags: withNotes({ ...event, flagNotes }) });
