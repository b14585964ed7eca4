import { timeOfLeaving } from '../../core/epcis/records.js';
import { stepsOf } from '../../core/index.js';

/** The details of a stored event that these functions read. */
export const DEPARTURE_DETAILS = ['outcomes', 'interruptions'];

/** When a step's goods left, if that was before Confirm. The EPCIS record has the same time. */
export function earlyDepartureOf(
  { key, position },
  { outcomes, interruptions },
) {
  const leftAt = outcomes[position]?.leftAt;
  return (
    leftAt &&
    timeOfLeaving(
      key,
      leftAt,
      Object.values(interruptions).flatMap(some => some ?? []),
    )
  );
}

/** `[key, time]` of each outermost code that an event sent. */
export const departuresOf = event =>
  (event.voided ? [] : stepsOf(event))
    .filter(step => event.outcomes[step.position].listed)
    .map(step => [
      event.outcomes[step.position].listed,
      earlyDepartureOf(step, event) ?? event.eventTime,
    ]);
