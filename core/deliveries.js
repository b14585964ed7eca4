import { partsOf } from './gs1/index.js';
import { MAX_DOC_NUMBER_LENGTH } from './limits.js';

/** The fields that a delivery fills in on its receipt. */
export const receiptOf = ({ id, sourceGln, docNumber }) => ({
  deliveryId: id,
  counterpartGln: sourceGln ?? null,
  docNumber: docNumber.slice(0, MAX_DOC_NUMBER_LENGTH),
});

/**
 * Holds a receipt's scans against what is still on its way of one delivery.
 * `outermost` are the keys of its codes that lie in no other of them, and
 * `products` its items as `{ gtin, count }`. `view` must hold the whole tree of
 * each code that is added. Adding one costs the size of what it contains.
 */
export class DeliveryCheck {
  constructor({ id, outermost, products }, view) {
    this.id = id;
    this.outermost = outermost;
    this.products = products;
    this.view = view;
    this.clear();
  }

  clear() {
    this.scanned = new Set();
    // The scanned codes with all that they hold.
    this.arrived = new Set();
    // Containers with a scanned code somewhere inside.
    this.opened = new Set();
    this.arrivedByGtin = new Map();
    this.unannounced = [];
  }

  isAnnounced(key) {
    return this.view.get(key)?.deliveryId === this.id;
  }

  add(key) {
    const { view } = this;
    this.scanned.add(key);
    view.ancestorsOf(key).forEach(above => this.opened.add(above));
    // One that a colleague has received may well have been announced.
    if (!this.isAnnounced(key) && view.get(key)?.state !== 'inStock') {
      this.unannounced.push(key);
    }
    this.arrive(key);
  }

  arrive(key) {
    if (this.arrived.has(key)) {
      return;
    }
    this.arrived.add(key);
    const children = this.view.childrenOf(key);
    children.forEach(child => this.arrive(child));
    if (children.length === 0 && this.isAnnounced(key)) {
      const { gtin } = partsOf(key);
      this.arrivedByGtin.set(gtin, (this.arrivedByGtin.get(gtin) ?? 0) + 1);
    }
  }

  /** The fewest codes that stand for all of `keys` that was not scanned. */
  unscannedAmong(keys) {
    return keys
      .filter(key => !this.scanned.has(key))
      .flatMap(key =>
        this.opened.has(key)
          ? [...this.unscannedInside(key), { key, labelOnly: true }]
          : { key, labelOnly: false },
      );
  }

  unscannedInside(key) {
    return this.unscannedAmong(
      this.view.childrenOf(key).filter(child => this.isAnnounced(child)),
    );
  }

  /**
   * What a scanned container brings along although the operator scanned others
   * of its contents one by one, and so may have found these missing.
   */
  passedOver(key) {
    return this.opened.has(key)
      ? this.unscannedInside(key)
          .filter(code => !code.labelOnly)
          .map(code => code.key)
      : [];
  }

  /**
   * `lines` hold items expected against scanned. A `missing` code is `labelOnly`
   * when it is a container whose contents are accounted for by themselves.
   */
  report() {
    return {
      lines: this.products.map(({ gtin, count }) => ({
        gtin,
        expectedQty: count,
        scannedQty: this.arrivedByGtin.get(gtin) ?? 0,
      })),
      missing: this.unscannedAmong(
        this.outermost.filter(key => !this.arrived.has(key)),
      ),
      unannounced: this.unannounced.map(key => ({ key })),
      passedOver: Array.from(this.opened)
        .filter(key => this.scanned.has(key))
        .flatMap(key => this.passedOver(key)),
      isOpen: this.outermost.length > 0,
    };
  }
}
