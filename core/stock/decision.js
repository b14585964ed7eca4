import { isSscc } from '../gs1/index.js';
import { warningsFor } from './checks.js';
import { copyOf, handledElsewhereAt } from './entry.js';

/**
 * What one step does, gathered while the view stays as it was before the step.
 * `changes` are the new entries of the codes that it acts on; their contents
 * follow them. `outcome` is what the event's flags and records need:
 *
 * flags           the step's warnings
 * skipped         why it was impossible: 'destroyed', 'cycle' or 'too_deep'
 * listed          the key that the event's own record lists for it
 * left            `{ parentKey, keys }` for each container that codes came out of
 * contents        the codes that were destroyed inside the listed one
 * leftAt          when shipped goods left, if they had gone before Confirm
 * broughtParent   the event's parent was elsewhere until this step
 * contentsStayAt  the site where what that parent held is still in stock
 */
export class Decision {
  constructor(step, view) {
    this.step = step;
    this.view = view;
    this.changes = [];
    this.outcome = {};
  }

  /** A copy of the code's entry, for the step to change. */
  change(key) {
    const entry = copyOf(this.view.get(key) ?? { key });
    this.changes.push(entry);
    return entry;
  }

  /** A code that went with a container of this same event is where it should be. */
  warn({ anywhere = false } = {}) {
    const { code, event, day } = this.step;
    const flags = warningsFor(code, event, this.view, {
      day,
      anywhere: anywhere || this.view.get(code.key)?.placedBy === event.id,
    });
    if (flags.length > 0) {
      this.outcome.flags = flags;
    }
  }

  skip(reason) {
    this.outcome.flags = [reason];
    this.outcome.skipped = reason;
  }

  /** A label fills gaps. What is on record stays, and a difference is flagged. */
  readLabel(entry) {
    const { key, level, lot, expiry, contentGtin, contentCount } =
      this.step.code;
    entry.lot ??= lot ?? null;
    entry.expiry ??= expiry ?? null;
    if (isSscc(key) && !entry.contentsKnown) {
      entry.contentGtin = contentGtin ?? entry.contentGtin;
      entry.contentCount = contentCount ?? entry.contentCount;
      if (level) {
        entry.level = level === 'case' ? level : null;
      }
    }
  }

  noteLeaving(parentKey, keys) {
    if (parentKey && keys.length > 0) {
      (this.outcome.left ??= []).push({ parentKey, keys });
    }
  }

  /** Takes some of a container's children out of it. They stay where they are. */
  takeOut(parentKey, keys) {
    this.noteLeaving(parentKey, Array.from(keys).sort());
    for (const key of keys) {
      const entry = this.change(key);
      entry.parentKey = null;
      entry.updatedAt = this.step.time;
      // Shipped goods still belong to their shipment.
      if (entry.state === 'inStock') {
        entry.placedBy = null;
      }
    }
  }

  /** Moves a code that was seen at this site, out of its container or into another. */
  place(key, state, siteGln, parentKey = null) {
    const { event, time, scannedAt } = this.step;
    const entry = this.change(key);
    if (entry.parentKey !== parentKey) {
      this.noteLeaving(entry.parentKey, [key]);
    }
    entry.parentKey = parentKey;
    entry.state = state;
    entry.siteGln = siteGln;
    entry.placedBy = event.id;
    entry.shippedAt = state === 'shipped' ? time : null;
    entry.updatedAt = time;
    entry.elsewhereAt = handledElsewhereAt(entry, event.siteGln);
    entry.handledBy = event.siteGln;
    entry.handledAt = Math.max(entry.handledAt, scannedAt);
    return entry;
  }

  placeHere(key, parentKey) {
    return this.place(key, 'inStock', this.step.event.siteGln, parentKey);
  }
}
