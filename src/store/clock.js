import { createInOrder, DAY_MS } from '../../core/index.js';
import { shiftedTime } from '../db/eventTimes.js';
import { BEFORE_FIRST_CONTACT, shiftsFor, TOLERANCE_MS } from './clockGaps.js';

// Leaves room for what is dated just before a scan.
const SPACING_MS = 2;

// A larger gain while the app is away means that the clock was set.
const MAX_ABSENCE_MS = 365 * DAY_MS;

const MAX_GAPS = 500;

/**
 * How far the clock is behind the server's. The server read its own at some
 * point between asking and answer, so only what lies outside that span counts.
 */
const errorWithin = (serverTime, askedAt, answeredAt) =>
  Math.max(serverTime - answeredAt, Math.min(0, serverTime - askedAt));

/**
 * The one clock for every time on an event and for reading dates: the phone's
 * own plus an offset to the server's, and never before a saved or pulled time.
 *
 * A jump of the phone's clock shows against `device.elapsed`, and is taken out
 * of the offset. On Android and iOS alike that monotonic clock stands still while
 * the phone sleeps. So time gained in the background or between runs is taken on
 * trust, and the next contact corrects what was dated since.
 */
export async function openClock({ device, events, ledger, log }) {
  const inOrder = createInOrder();
  const { clockOffset, clockGaps, lastSyncAt } = ledger.meta();
  let offset = clockOffset ?? 0;
  let gaps = clockGaps ?? [BEFORE_FIRST_CONTACT];
  // Rises whenever a comparison with the server that is under way goes stale.
  let revision = 0;
  let latestGiven = await events.latestTime();
  let isInBackground = false;
  let runCorrection = task => task();
  const listeners = [];

  const latest = () => Math.max(latestGiven, ledger.meta().latestPulled ?? 0);

  let previous = {
    time: Math.max(latest(), lastSyncAt ?? 0) || device.now() + offset,
    elapsed: device.elapsed(),
  };

  const save = () => ledger.setMeta({ clockOffset: offset, clockGaps: gaps });

  function addGap(gap) {
    latestGiven = Math.max(latest(), previous.time);
    gaps = [...gaps.slice(1 - MAX_GAPS), { ...gap, since: latestGiven }];
    revision += 1;
    inOrder(save).catch(log.failureOf('clock'));
  }

  /** `isBack` says that the app has just started or come to the foreground. */
  function read(isBack = false) {
    const elapsed = device.elapsed();
    const expected = previous.time + Math.round(elapsed - previous.elapsed);
    const gained = device.now() + offset - expected;
    const wasAway = isBack || isInBackground;
    const allowed = wasAway ? MAX_ABSENCE_MS : TOLERANCE_MS;
    const hasJumped = gained < -TOLERANCE_MS || gained > allowed;
    if (hasJumped) {
      offset -= gained;
      log.write(`the phone's clock jumped by ${gained} ms`);
      addGap({ length: 0, wasSet: wasAway });
    } else if (isBack || gained > TOLERANCE_MS) {
      addGap({ length: gained });
    }
    previous = { time: hasJumped ? expected : expected + gained, elapsed };
    return previous.time;
  }

  /** Goes on from what is stored, after stored times have moved. */
  async function reload() {
    latestGiven = await events.latestTime();
  }

  async function correctBy(error) {
    const settled = gaps;
    const shifts = shiftsFor(gaps, error);
    await ledger.correctTimes(shifts, {
      clockOffset: offset + error,
      clockGaps: [],
    });
    offset += error;
    previous.time += error;
    gaps = gaps.filter(other => !settled.includes(other));
    revision += 1;
    if (shifts.length > 0) {
      log.write(`unsent times were corrected by ${error} ms`);
      listeners.forEach(tell => tell(time => shiftedTime(time, shifts)));
      await reload();
      await ledger.followEdits();
    }
  }

  read(true);

  return {
    now: () => Math.max(read(), latest()),

    /** The time for a scan or a Confirm: later than any before it. */
    nextTime: () => (latestGiven = Math.max(read(), latest() + SPACING_MS)),

    reload,

    /** `listener` gets a function from each stored time to what it has become. */
    onCorrected: listener => listeners.push(listener),

    /** From now on, a correction of stored times is a task that is given to `run`. */
    queueCorrectionsIn(run) {
      runCorrection = run;
    },

    setForeground(isActive) {
      read(isActive);
      isInBackground = !isActive;
    },

    /** Whether times that were given out may still need correcting. */
    isInDoubt() {
      read();
      return gaps.length > 0;
    },

    /** Makes a request whose reply has `serverTime`, and sets the clock by it. */
    async compareWith(request) {
      const askedAt = read();
      const askedIn = revision;
      const reply = await request();
      const error = errorWithin(Date.parse(reply.serverTime), askedAt, read());
      const correct = () =>
        inOrder(async () => {
          if (revision === askedIn && (error !== 0 || gaps.length > 0)) {
            await correctBy(error);
          }
        });
      await (Math.abs(error) > TOLERANCE_MS
        ? runCorrection(correct)
        : correct());
      return reply;
    },
  };
}
