import { addFlag, flagsOf } from '../../core/index.js';
import { ApiError, notFound } from '../errors.js';
import { getSummary, updateEvent } from './eventTable.js';
import { logParts } from './siteViews.js';

/** A note covers a flag as it was when the note was written. */
const covers = (note, { flag, count, keys }) =>
  note.flag === flag &&
  count <= note.count &&
  keys.every(key => note.keys.includes(key));

/** An event's flags, each with `dealtWith` if a note covers it. */
export const withNotes = ({ flags, flagNotes = [] }) =>
  flags.map(flag => ({
    ...flag,
    dealtWith: flagNotes.findLast(note => covers(note, flag))?.dealtWith,
  }));

const hasOpenFlags = event =>
  Number(withNotes(event).some(flag => !flag.dealtWith));

/** Has the next pull of the phone that sent an event bring its flags and void. */
async function tellItsPhone(scope, { deviceId }) {
  const site = await scope.db
    .selectFrom('devices')
    .innerJoin('locations', 'locations.id', 'devices.locationId')
    .select('gln')
    .where('devices.tenantId', '=', scope.tenantId)
    .where('devices.id', '=', deviceId)
    .executeTakeFirst();
  if (site) {
    await logParts(scope, site.gln, [[]]);
  }
}

async function storeFlags(scope, { event, wasVoidedNow }, flags) {
  const text = JSON.stringify(flags);
  const isSame = text === JSON.stringify(event.flags ?? []);
  event.flags = flags;
  if (isSame && !wasVoidedNow) {
    return;
  }
  // A new event's phone gets its flags in the reply.
  const isRevision = event.version !== scope.version;
  await updateEvent(scope, 'events', event, {
    flags: text,
    hasOpenFlags: hasOpenFlags(event),
    revisedVersion: isRevision ? scope.version : null,
  });
  if (isRevision) {
    await tellItsPhone(scope, event);
  }
}

/**
 * Works out the flags of some events, from their steps and from `checks`.
 * `eventById` gives each as a DecidedEvent.
 */
export async function reviewFlags(scope, eventIds, eventById, checks) {
  const ids = new Set(eventIds);
  function checkAgain(id) {
    ids.delete(id);
    ids.add(id);
  }
  for (const id of ids) {
    const decided = await eventById(id);
    const { event, steps, outcomes } = decided;
    const flags = flagsOf(steps, outcomes);
    if (event.eventTime !== event.claimedTime) {
      addFlag(flags, 'future_time');
    }
    for (const check of checks) {
      await check(scope, decided, { flags, checkAgain });
    }
    await storeFlags(scope, decided, event.voided ? [] : flags);
  }
}

/** Marks one of an event's flags as dealt with. `dealtWith` is `{ note, by, at }`. */
export async function noteFlag(scope, id, name, dealtWith) {
  const event = await getSummary(scope, id);
  if (!event) {
    throw notFound('event');
  }
  const flag = withNotes(event).find(found => found.flag === name);
  if (!flag || flag.dealtWith) {
    throw new ApiError(
      409,
      'flag_closed',
      flag
        ? `${flag.dealtWith.by} has already dealt with this flag.`
        : 'The event does not have this flag any more.',
    );
  }
  const flagNotes = [...event.flagNotes, { ...flag, dealtWith }];
  await updateEvent(scope, 'events', event, {
    flagNotes: JSON.stringify(flagNotes),
    hasOpenFlags: hasOpenFlags({ ...event, flagNotes }),
  });
}
