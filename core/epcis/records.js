import { OPERATIONS } from '../operations.js';

// Each takes a decided event: `{ event, steps, outcomes }`.

/** How long before its cause an implied unpacking is dated. */
export const UNPACKING_LEAD_MS = 1;

/** The steps that change something: `moved` codes, and the containers that they `used`. */
function movesOf({ event, steps, outcomes }) {
  const moves = [];
  for (const { time, scannedAt, position } of steps) {
    const outcome = outcomes[position];
    const { listed, left = [], containers = [], broughtParent } = outcome;
    const moved = left
      .flatMap(({ keys }) => keys)
      .concat(listed ?? [], broughtParent ? event.parentKey : []);
    if (moved.length > 0) {
      const used = containers.concat(event.parentKey ?? []);
      moves.push({ time: 'leftAt' in outcome ? scannedAt : time, moved, used });
    }
  }
  return moves.sort((a, b) => a.time - b.time);
}

/** `{ key, time, isStillHere }` for what `other` did to goods that left between their scan and Confirm. */
function movesBeforeLeaving({ event, steps, outcomes }, other, otherMoves) {
  const scanTimes = new Map(
    steps
      .filter(step => outcomes[step.position].leftAt === step.scannedAt)
      .map(step => [step.key, step.scannedAt]),
  );
  const { unpacks } = OPERATIONS[other.event.op];
  const isHere = other.event.siteGln === event.siteGln;
  return otherMoves.flatMap(({ time, moved, used }) =>
    moved
      .concat(used)
      .filter(key => time > scanTimes.get(key) && time <= event.eventTime)
      .map(key => ({
        key,
        time,
        isStillHere: isHere && (unpacks || !moved.includes(key)),
      })),
  );
}

/** Such goods left at their scan, unless a colleague went on packing or unpacking them. */
export function timeOfLeaving(key, leftAt, interruptions) {
  const moves = interruptions
    .filter(one => one.key === key)
    .sort((a, b) => a.time - b.time || a.isStillHere - b.isStillHere);
  let time = leftAt;
  for (const move of moves) {
    if (!move.isStillHere) {
      return Math.min(time, move.time - 1);
    }
    time = move.time + 1;
  }
  return time;
}

/**
 * The times at which another event acted on goods that this one had moved. One
 * record across such a time would put the two in the wrong order.
 */
function splitTimes(own, otherMoves) {
  const moved = new Set();
  const used = new Set();
  const times = [];
  let next = 0;
  for (const move of otherMoves) {
    for (; own[next]?.time <= move.time; next += 1) {
      own[next].moved.forEach(key => moved.add(key));
      own[next].used.forEach(key => used.add(key));
    }
    const meets =
      move.moved.some(key => moved.has(key) || used.has(key)) ||
      move.used.some(key => moved.has(key));
    if (meets) {
      times.push(move.time);
      moved.clear();
      used.clear();
    }
  }
  return times;
}

/** What an event's records must know of another event: times to split at, and moves. */
export function interruptionsOf(decided, other) {
  const otherMoves = movesOf(other);
  return [
    ...splitTimes(movesOf(decided), otherMoves),
    ...movesBeforeLeaving(decided, other, otherMoves),
  ];
}

/** Numbers the stretches between splits. The very time of one is a stretch too. */
const stretchOf = (time, splits) =>
  splits.reduce((sum, at) => sum + Math.sign(time - at), 0);

/**
 * What a decided event has to publish, oldest first. A record is
 * `{ kind, time, parentKey, keys, scans }`, and is dated at its last step.
 *
 * own        the operation itself
 * unpacking  codes left a container without a disaggregation
 * emptying   a container turned up without contents, which nobody saw here.
 *            `contentsStayAt` is the site that still has them in stock, if any
 * presence   an aggregation's parent was here before anything went into it
 */
export function recordsOf({ event, steps, outcomes }, interruptions) {
  const { unpacks } = OPERATIONS[event.op];
  const splits = interruptions.filter(one => !one.key);
  const records = new Map();
  function add(kind, stretch, parentKey, time, keys) {
    const name = `${kind} ${stretch} ${parentKey}`;
    if (!records.has(name)) {
      records.set(name, { kind, time, parentKey, keys: [], scans: [] });
    }
    const record = records.get(name);
    record.time = Math.max(record.time, time);
    keys.forEach(key => record.keys.push(key));
    return record;
  }

  // Each code's scan goes with the record of its last step.
  const lastKind = steps[steps.length - 1]?.kind;
  const scans = event.allChildren ? event.codes.map(code => ({ code })) : [];
  for (const step of steps) {
    const { listed, left, leftAt, broughtParent, contentsStayAt } =
      outcomes[step.position];
    const time =
      leftAt === undefined
        ? step.time
        : timeOfLeaving(step.key, leftAt, interruptions);
    const stretch = stretchOf(time, splits);
    let own;
    for (const { parentKey, keys } of left ?? []) {
      if (!unpacks) {
        const kind = parentKey === step.key ? 'emptying' : 'unpacking';
        const record = add(kind, stretch, parentKey, time, keys);
        if (kind === 'emptying' && contentsStayAt) {
          record.contentsStayAt = contentsStayAt;
        }
      } else if (parentKey !== event.parentKey) {
        own = add('own', stretch, parentKey, time, keys);
      }
    }
    if (listed && leftAt !== undefined) {
      const when = time === step.scannedAt ? stretch : `at ${time}`;
      own = add('own', `left ${when}`, null, time, [listed]);
    } else if (listed) {
      // To EPCIS an empty list of children means all of them.
      const keys = event.allChildren ? [] : [listed];
      own = add('own', stretch, event.parentKey, time, keys);
      records.delete(`presence ${stretch} null`);
    } else if (broughtParent) {
      add('presence', stretch, null, time, [step.key]);
    }
    const isScan = step.kind === lastKind && step.kind !== 'parent';
    if (isScan && !outcomes[step.position].skipped) {
      scans.push({ code: step.code, own, position: step.position });
    }
  }

  const list = Array.from(records.values());
  const ownRecords = list.filter(record => record.kind === 'own');
  for (const { code, own = ownRecords[ownRecords.length - 1] } of scans) {
    own?.scans.push(code);
  }
  for (const { own, position } of scans) {
    outcomes[position]?.contents?.forEach(key => own.keys.push(key));
  }
  const ownTimes = new Set(
    list
      .filter(({ kind }) => kind === 'own' || kind === 'presence')
      .map(record => record.time),
  );
  for (const record of list) {
    if (record.kind === 'unpacking' || record.kind === 'emptying') {
      record.keys.sort();
      record.time -= ownTimes.has(record.time) ? UNPACKING_LEAD_MS : 0;
    }
    // A container is listed by its own step, and by that of a code inside it.
    record.keys = Array.from(new Set(record.keys));
  }
  return list.sort((a, b) => a.time - b.time);
}
