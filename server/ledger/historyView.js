import { StockView } from '../../core/index.js';
import { History } from './history.js';

/**
 * Stock as it stood before a moment, over codes that a History has read. A
 * pallet can hold thousands of units and most steps never ask for them, so
 * containers are read only when something has asked: see `answer`.
 */
export class HistoryView extends StockView {
  constructor(history, moment) {
    super();
    this.history = history;
    this.isWholeCompany = true;
    this.moment = moment;
    this.unread = [];
    this.readKeys = [];
  }

  /** Also frees the contents that were read, which hold for one moment alone. */
  moveTo(moment) {
    if (moment !== this.moment && this.children.size > 0) {
      this.history.forgetUnchanged(this.readKeys.splice(0));
      this.children.clear();
    }
    this.moment = moment;
  }

  get(key) {
    return this.history.entryAt(key, this.moment);
  }

  childrenOf(key) {
    if (this.history.codes.get(key).levelsInside === 0) {
      return [];
    }
    if (!this.children.has(key)) {
      this.unread.push(key);
    }
    return this.children.get(key) ?? [];
  }

  hasChildren(key) {
    return this.childrenOf(key).length > 0;
  }

  knowsContentsOf(key) {
    return Boolean(this.get(key)?.contentsKnown);
  }

  isTallerThan(key, levels) {
    const { levelsInside } = this.history.codes.get(key);
    return levelsInside >= levels && super.isTallerThan(key, levels);
  }

  /** Opens one container at a time, since the first expired code will do. */
  expiredInside(key, day) {
    const { earliestInside } = this.history.codes.get(key);
    const mayHoldAny = earliestInside && earliestInside < day;
    for (const child of mayHoldAny ? this.childrenOf(key) : []) {
      const expired =
        (this.get(child).expiry ?? day) < day
          ? child
          : this.expiredInside(child, day);
      if (expired || this.unread.length > 0) {
        return expired;
      }
    }
    return undefined;
  }

  isOutsideCompany(gln) {
    return !this.history.scope.sites.has(gln);
  }

  async readContents() {
    const { history, moment } = this;
    const keys = Array.from(new Set(this.unread.splice(0)));
    const fresh = await history.readChildren(keys, moment.time);
    this.readKeys = this.readKeys.concat(fresh);
    keys.forEach(key =>
      this.children.set(key, history.childrenAt(key, moment)),
    );
  }

  /** Asks a question again until every container that it looks into has been read. */
  async answer(question) {
    let result = question(this);
    while (this.unread.length > 0) {
      await this.readContents();
      result = question(this);
    }
    return result;
  }
}

/**
 * A view of some codes, their containers and all their contents, as they stood
 * before a moment: a step, `justAfter(step)`, `endOf(time)` or `PRESENT`.
 */
export async function viewAt(scope, moment, keys) {
  const history = new History(scope, moment.time);
  await history.read(keys, moment);
  const view = new HistoryView(history, moment);
  await view.answer(() => keys.forEach(key => view.descendantsOf(key)));
  return view;
}
