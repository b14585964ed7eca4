import TinyQueue from 'tinyqueue';
import { entryBefore } from './history.js';

/**
 * Follows a replay through time, and says which stored events it must decide
 * again. A code counts as changed while its history differs from the stored
 * one. That matters to the events that scan it, or scan something inside it,
 * and to those that scan a container which holds it or held it before.
 */
export class ChangedCodes {
  constructor(history) {
    this.history = history;
    // By container, the children through which it has held a changed code.
    this.holding = new Map();
    this.followed = { scanned: new Set(), container: new Set() };
    // Only each followed code's next event waits here, since by then the code
    // may agree with the stored history again.
    this.due = new TinyQueue([], (a, b) => a.firstTime - b.firstTime);
  }

  /** Moves on to a moment, after a step that concerned these codes. */
  advance(moment, keys) {
    this.moment = moment;
    for (const key of keys) {
      const code = this.history.codes.get(key);
      if (code.differsAt(moment)) {
        this.follow(code, 'container');
        this.followUpwards(code);
      } else if (this.matters(code, 'scanned')) {
        this.followUpwards(code);
      }
    }
  }

  followUpwards(code, below = []) {
    const { history, holding, moment } = this;
    this.follow(code, 'scanned');
    const entry = entryBefore(code.rows, moment);
    for (const parentKey of code.parentsAt(moment)) {
      const parent = history.codes.get(parentKey);
      holding.set(parentKey, (holding.get(parentKey) ?? new Set()).add(code));
      if (parentKey === entry?.parentKey) {
        parent?.noteHolding(code, entry);
      }
      // Old and new links together can form a loop, or lead to a container
      // that holds the code in neither history and has not been read.
      if (parent && !below.includes(parent)) {
        this.followUpwards(parent, [...below, code]);
      }
    }
  }

  matters(code, role) {
    if (code.differsAt(this.moment)) {
      return true;
    }
    const children = role === 'scanned' && this.holding.get(code.key);
    for (const child of children || []) {
      if (
        child.parentsAt(this.moment).includes(code.key) &&
        this.matters(child, role)
      ) {
        return true;
      }
      children.delete(child);
    }
    return false;
  }

  /** The outermost changed codes that are inside a container. */
  inside(key) {
    return Array.from(this.holding.get(key) ?? [])
      .filter(({ rows }) => entryBefore(rows, this.moment)?.parentKey === key)
      .flatMap(code =>
        code.differsAt(this.moment) ? code.key : this.inside(code.key),
      );
  }

  follow(code, role) {
    if (code.events.length > 0 && !this.followed[role].has(code)) {
      this.followed[role].add(code);
      this.awaitEvent(code, role, 0);
    }
  }

  awaitEvent(code, role, from) {
    for (let at = from; at < code.events.length; at += 1) {
      const event = code.events[at];
      if (event.role === role && event.lastTime >= this.moment.time) {
        this.due.push({ ...event, key: code.key, code, at });
        return;
      }
    }
  }

  /** `{ id, role, key }` of an event that starts by this time and must be looked at. */
  nextEventUpTo(time) {
    while (this.due.peek()?.firstTime <= time) {
      const event = this.due.pop();
      const { code, role, at } = event;
      if (this.matters(code, role)) {
        this.awaitEvent(code, role, at + 1);
        return event;
      }
      this.followed[role].delete(code);
    }
    return undefined;
  }
}
