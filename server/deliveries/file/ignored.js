import { shortened } from '../../input/quoted.js';

const MAX_EXAMPLES = 50;

const REASONS = {
  declared_in_error: 'Events that the file declares to be in error.',
  other_event: 'Events that say nothing of contents, lots or shipping.',
  unusable_code: 'Shipped codes that are not a valid SGTIN or SSCC.',
  quantity: 'Goods given as a quantity, with no serial numbers.',
  long_lot: 'Lot numbers longer than the 20 characters that GS1 allows.',
  shipping_voided: 'Codes whose shipping the file cancels.',
  earlier_shipping_voided:
    'Cancellations of shipping that is not in this file. The administrator must void that delivery, or write off its rest.',
  empty_shipment: 'Shipments with no usable code.',
  earlier_leg: 'Shipments whose goods the file ships again later.',
  other_destination: 'Shipments that are not addressed to one of your sites.',
};

/** What a file holds that was not used, and why. */
export class Ignored {
  constructor() {
    this.found = new Map();
  }

  note(reason, line, text) {
    if (!this.found.has(reason)) {
      const why = REASONS[reason];
      this.found.set(reason, { reason, why, count: 0, examples: [] });
    }
    const found = this.found.get(reason);
    found.count += 1;
    if (found.examples.length < MAX_EXAMPLES) {
      found.examples.push({ line, text: shortened(text ?? '').trim() });
    }
  }

  /** `[{ reason, why, count, examples: [{ line, text }] }]` */
  list() {
    return Array.from(this.found.values());
  }
}
