import { checkDigit } from '../../core/index.js';
import { LOCATIONS } from '../../server/demo/sample.js';
import { item, sscc } from '../../server/ledger/testing/events.js';

const partner = number =>
  `95299990000${number}${checkDigit(`95299990000${number}`)}`;

export const SITES = Object.values(LOCATIONS).map(site => site.gln);
export const SUPPLIER = partner(1);
export const CUSTOMERS = [partner(2), partner(3)];

/** A thing fits only into one of a greater size. */
export const [ITEM, CASE, TOTE, PALLET] = [0, 1, 2, 3];
export const isContainer = thing => thing.size > ITEM;
const NAMES = ['item', 'case', 'tote', 'pallet'];

/**
 * Where the goods really are. It knows nothing of events, times or rules: a
 * thing is wherever somebody last put it.
 *
 * A thing's `place` is `{ state, gln }`. Shipped goods have the `gln` to which
 * they went, and the site that they came `from`.
 */
export class Floor {
  things = new Set();
  made = 0;

  /** A new thing with its label. It is on the floor once it is put somewhere. */
  make(size) {
    const number = ++this.made;
    const name = `${NAMES[size]}${number}`;
    // Cases often carry a serial number, as items do.
    const key = size > CASE ? sscc(number) : item(name, size);
    const thing = { name, key, size, label: key, sitesVisited: new Set() };
    if (size === ITEM) {
      const day = 1 + (number % 9);
      thing.lot = `L${number % 3}`;
      thing.expiry = `2039-06-0${day}`;
      thing.label += `\u001d1739060${day}10${thing.lot}`;
    }
    return thing;
  }

  where = test => Array.from(this.things).filter(test);

  childrenOf = container => this.where(({ parent }) => parent === container);

  containersOf = ({ parent }) =>
    parent ? [parent, ...this.containersOf(parent)] : [];

  contentsOf = container =>
    this.where(thing => this.containersOf(thing).includes(container));

  /** Lifts a thing, with all that it holds, to a place or into a container there. */
  put(thing, place, parent) {
    this.things.add(thing);
    thing.parent = parent;
    for (const moved of [thing, ...this.contentsOf(thing)]) {
      moved.place = place;
      if (place.state === 'inStock') {
        moved.sitesVisited.add(place.gln);
      }
    }
  }

  /** What a container held is left standing where it was. */
  empty(container) {
    this.childrenOf(container).forEach(child => this.put(child, child.place));
  }
}
