import moment from 'moment';
import { isSscc } from '../gs1/index.js';
import { OPERATIONS } from '../operations.js';
import {
  isMoved,
  nestingObstacle,
  revivesDestroyed,
  warningsFor,
} from './checks.js';
import { addFlag } from './flags.js';

const STATE_AFTER = {
  receive: 'inStock',
  pack: 'inStock',
  ship: 'shipped',
  destroy: 'destroyed',
};

/** The keys that an event names, whose ancestors and descendants it needs. */
export function keysOf({ codes, parentKey }) {
  const keys = codes.map(code => code.key);
  return parentKey ? keys.concat(parentKey) : keys;
}

class Application {
  constructor(event, view) {
    this.event = event;
    this.view = view;
    this.state = STATE_AFTER[OPERATIONS[event.op].effect];
    this.day = moment(event.eventTime)
      .utcOffset(event.tzOffset)
      .locale('en')
      .format('YYYY-MM-DD');
    this.before = new Map();
    this.flags = [];
    this.skipped = [];
    this.nested = [];
    this.contents = [];
    this.unpacked = new Map();
  }

  write(entry) {
    const { key } = entry;
    const current = this.view.get(key);
    // Only on a phone, where the server's entry can be newer than a local event.
    if (current && current.updatedAt > entry.updatedAt) {
      return;
    }
    if (!this.before.has(key)) {
      this.before.set(key, current);
    }
    this.view.set(key, entry);
  }

  /** Gives a code the event's state. `scan` holds what its label said. */
  place(key, parentKey, scan) {
    const entry = this.view.get(key);
    const level = scan?.level && isSscc(key) ? scan.level : entry?.level;
    this.write({
      key,
      state: this.state,
      siteGln: this.state === 'inStock' ? this.event.siteGln : null,
      parentKey,
      level: level === 'case' ? level : null,
      lot: scan?.lot ?? entry?.lot ?? null,
      expiry: scan?.expiry ?? entry?.expiry ?? null,
      updatedAt: this.event.eventTime,
    });
  }

  detach(key) {
    const updatedAt = this.event.eventTime;
    this.write({ ...this.view.get(key), parentKey: null, updatedAt });
  }

  /** Records a link that breaks with no disaggregation to say so. */
  noteLeaving(key) {
    const parentKey = this.view.get(key)?.parentKey;
    if (parentKey) {
      if (!this.unpacked.has(parentKey)) {
        this.unpacked.set(parentKey, []);
      }
      this.unpacked.get(parentKey).push(key);
    }
  }

  /** False for a code whose step is impossible, which is skipped and flagged. */
  admit(key, obstacle) {
    const flag = revivesDestroyed(key, this.event, this.view)
      ? (obstacle ?? 'destroyed')
      : obstacle;
    if (flag) {
      this.skipped.push(key);
      addFlag(this.flags, flag, key);
    }
    return !flag;
  }

  warn(code, nested) {
    const { event, view, day } = this;
    for (const warning of warningsFor(code, event, view, { nested, day })) {
      addFlag(this.flags, warning, code.key);
    }
  }

  /** Packing proves that the parent is here, and that nothing else is in it. */
  placeParent(parent, scans) {
    const { key } = parent;
    if (this.view.isInStock(key, this.event.siteGln)) {
      this.place(key, this.view.get(key).parentKey, parent);
      return;
    }
    this.noteLeaving(key);
    for (const child of this.view.childrenOf(key)) {
      if (!scans.has(child)) {
        this.noteLeaving(child);
        this.detach(child);
      }
    }
    this.place(key, null, parent);
  }

  move(key, parentKey, scans) {
    const { view } = this;
    if (view.get(key)?.parentKey !== parentKey) {
      this.noteLeaving(key);
    }
    this.place(key, parentKey, scans.get(key));
    for (const inner of view.descendantsOf(key)) {
      this.place(inner, view.get(inner).parentKey, scans.get(inner));
      if (this.state === 'destroyed' && !scans.has(inner)) {
        this.contents.push(inner);
      }
    }
  }

  run() {
    const { event, view } = this;
    const { effect } = OPERATIONS[event.op];
    if (event.codes.length === 0 && !event.allChildren) {
      return;
    }

    // Everything is judged on stock as it stands before the event.
    const parent =
      event.parentKey && this.admit(event.parentKey)
        ? { ...event.parent, key: event.parentKey }
        : undefined;
    if (parent) {
      this.warn(parent, false);
    }
    const scans = new Map();
    for (const code of event.codes) {
      if (this.admit(code.key, nestingObstacle(code.key, event, view))) {
        scans.set(code.key, code);
      }
    }
    const moving = [];
    scans.forEach((code, key) => {
      const nested = view.ancestorsOf(key).some(above => scans.has(above));
      this.warn(code, nested);
      if (nested) {
        this.nested.push(key);
      } else if (isMoved(key, event, view)) {
        moving.push(key);
      }
    });

    if (effect === 'unpack') {
      view
        .childrenOf(event.parentKey)
        .filter(key => event.allChildren || scans.has(key))
        .forEach(key => this.detach(key));
    } else if (parent) {
      this.placeParent(parent, scans);
    }
    moving.forEach(key => this.move(key, parent?.key ?? null, scans));
  }
}

/**
 * The one stock function, for phone and server. It takes the view forward by
 * one event. `before` maps each changed key to the entry that it replaced;
 * `effect` is what an EPCIS record needs beyond the scanned codes.
 */
export function applyEvent(event, view) {
  const application = new Application(event, view);
  application.run();
  const { before, flags, nested, skipped, contents } = application;
  const unpacked = Array.from(application.unpacked, ([parentKey, keys]) => ({
    parentKey,
    keys: keys.sort(),
  }));
  return {
    before,
    flags,
    effect: { nested, skipped, unpacked, contents: contents.sort() },
  };
}
