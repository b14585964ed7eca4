import {
  CASE,
  CUSTOMERS,
  isContainer,
  ITEM,
  PALLET,
  SITES,
  SUPPLIER,
  TOTE,
} from './floor.js';

const isAt = (state, gln) => thing =>
  thing.place?.state === state && thing.place.gln === gln;

const isReusable = thing => thing.size >= TOTE;

/**
 * The handling of goods that goes with one draft. Each kind says which things
 * are `within` the operator's reach, and how one is `moved` once the phone has
 * accepted its label. A thing whose label is refused is left where it was.
 *
 * `isIrregular` marks work for which a flag is due.
 */
class Job {
  scanned = new Set();
  opened = new Set();
  /** Containers for which the operator will tap "It is empty". */
  emptied = [];
  isIrregular = false;

  constructor({ floor, random, site, tally }, op) {
    Object.assign(this, { floor, random, site, tally, op });
    this.here = { state: 'inStock', gln: site.gln };
    this.isHere = isAt('inStock', site.gln);
    this.isAtTheDoor = isAt('shipped', site.gln);
  }

  /**
   * Scans of a container and of its contents mean that these are still inside,
   * so an operator does not part the two within one event. Nor does anyone take
   * what a colleague has set aside to go out.
   */
  choices() {
    return this.within().filter(
      thing =>
        !thing.isSetAside &&
        !this.opened.has(thing) &&
        ![thing, ...this.floor.containersOf(thing)].some(one =>
          this.scanned.has(one),
        ),
    );
  }

  /** `inner` is a thing inside it whose label was scanned as well. */
  take(thing, inner) {
    this.floor.containersOf(thing).forEach(outer => this.opened.add(outer));
    this.scanned.add(thing).add(inner ?? thing);
    this.move(thing, inner);
  }

  /** Totes are often emptied by people who scan nothing. */
  perhapsEmpty(thing) {
    if (isReusable(thing) && this.canEmpty(thing) && this.random.next() < 0.5) {
      this.floor.empty(thing);
      this.emptied.push(thing);
      this.tally('declared empty');
    }
  }

  canEmpty = container =>
    !this.floor.childrenOf(container).some(child => child.isSetAside);

  within() {
    return this.floor.where(this.isHere);
  }

  move() {}

  /** What happens to the goods when Confirm is tapped. */
  finish() {}
}

class Receipt extends Job {
  counterpart =
    this.random.pick(this.floor.where(this.isAtTheDoor))?.place.from ??
    SUPPLIER;

  within() {
    return this.counterpart === SUPPLIER
      ? [this.floor.make(ITEM)]
      : this.floor
          .where(this.isAtTheDoor)
          .filter(thing => thing.place.from === this.counterpart);
  }

  move(thing) {
    if (thing.place?.isUnconfirmed) {
      this.tally('received before its shipment was confirmed');
    }
    this.floor.put(thing, this.here);
  }
}

class Return extends Job {
  counterpart = this.random.pick(CUSTOMERS);

  within() {
    return this.floor.where(isAt('shipped', this.counterpart));
  }

  move(thing, inner) {
    if (!inner) {
      this.perhapsEmpty(thing);
    }
    this.floor.put(thing, this.here);
  }
}

/** Goods are set aside as they are scanned, and go together. */
class GoingOut extends Job {
  setAside = [];

  move(thing, inner = thing) {
    this.floor.put(thing, this.here);
    this.setAside.push(thing, inner);
    thing.isSetAside = inner.isSetAside = true;
  }

  finish() {
    for (const thing of this.setAside.splice(0)) {
      thing.isSetAside = false;
      this.floor.put(thing, this.destination, thing.parent);
    }
  }
}

class Shipment extends GoingOut {
  counterpart = this.random.pick(
    [...SITES, ...SITES, ...CUSTOMERS].filter(gln => gln !== this.site.gln),
  );
  destination = {
    state: 'shipped',
    gln: this.counterpart,
    from: this.site.gln,
    isUnconfirmed: true,
  };

  move(thing, inner) {
    super.move(thing, inner);
    // A lorry to another site does not always wait for Confirm.
    if (SITES.includes(this.counterpart) && this.random.next() < 0.4) {
      super.finish();
      this.isIrregular = true;
    }
  }

  finish() {
    super.finish();
    this.destination.isUnconfirmed = false;
  }
}

class Destruction extends GoingOut {
  destination = { state: 'destroyed' };

  move(thing, inner) {
    if (!inner) {
      this.perhapsEmpty(thing);
    }
    super.move(thing, inner);
  }
}

class Aggregation extends Job {
  constructor(...args) {
    super(...args);
    const { floor, random } = this;
    const containers = floor.where(isContainer);
    // Until its shipment is confirmed, no record says where a pallet is bound.
    const announced = containers.filter(
      thing => this.isAtTheDoor(thing) && !thing.place.isUnconfirmed,
    );
    const elsewhere = containers.filter(thing => this.canTurnUp(thing));
    const sources = [
      [floor.make(random.pick([CASE, TOTE, TOTE, PALLET]))],
      containers.filter(this.isHere),
      announced,
      announced,
      elsewhere,
    ];
    this.parent = random.pick(random.pick(sources.filter(some => some[0])));
    this.turnedUp = elsewhere.includes(this.parent);
    this.isParentEmpty =
      floor.childrenOf(this.parent).length === 0 ||
      (this.turnedUp && random.next() < 0.7);
  }

  /** Totes come back from customers and from other sites with no paperwork. */
  canTurnUp(thing) {
    const { state, gln } = thing.place;
    return (
      isReusable(thing) &&
      !thing.isSetAside &&
      this.canEmpty(thing) &&
      (CUSTOMERS.includes(gln) || (state === 'inStock' && !this.isHere(thing)))
    );
  }

  within() {
    const { floor, parent, site } = this;
    if (this.scanned.size > 0 && !this.isHere(parent)) {
      return [];
    }
    return [
      ...super.within(),
      ...(site.type === 'factory' ? [floor.make(ITEM)] : []),
      ...(this.random.next() < 0.1 ? floor.where(this.isAtTheDoor) : []),
    ].filter(thing => thing.size < parent.size && thing.parent !== parent);
  }

  move(thing) {
    if (!this.isHere(this.parent)) {
      this.bringParent();
    }
    this.isIrregular ||= this.isAtTheDoor(thing);
    this.floor.put(thing, this.here, this.parent);
  }

  bringParent() {
    const { floor, parent } = this;
    if (parent.place) {
      this.isIrregular = true;
      this.tally(this.turnedUp ? 'tote reused' : 'topped up before receipt');
    }
    if (this.isParentEmpty) {
      floor.empty(parent);
    }
    floor.put(parent, this.here);
  }
}

class Disaggregation extends Job {
  parent = this.random.pick(
    this.floor.where(this.isHere).flatMap(this.floor.containersOf),
  );
  takesAll =
    this.parent && this.canEmpty(this.parent) && this.random.next() < 0.4;

  within() {
    return this.parent && this.isHere(this.parent)
      ? this.floor.contentsOf(this.parent)
      : [];
  }

  move(thing) {
    this.floor.put(thing, this.here);
  }
}

const KINDS = [
  [9, 'receipt', Receipt],
  [7, 'aggregation', Aggregation],
  [7, 'shipment', Shipment],
  [3, 'disaggregation', Disaggregation],
  [3, 'return', Return],
  [1, 'destruction', Destruction],
  [1, 'inventory', Job],
].flatMap(([weight, ...kind]) => Array(weight).fill(kind));

/** Some job for which there are goods, and mostly one with containers among them. */
export function chooseJob(surroundings) {
  const { random } = surroundings;
  const [op, Kind] = random.pick(KINDS);
  const job = new Kind(surroundings, op);
  const choices = job.choices();
  const isWorthwhile =
    job.parent || choices.some(isContainer) || random.next() < 0.2;
  return choices.length > 0 && isWorthwhile ? job : chooseJob(surroundings);
}
