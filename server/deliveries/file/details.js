import { pastLimit } from './faults.js';
import { MAX_DETAIL_BYTES } from './limits.js';
import { copied } from './outline.js';

/** Counts what is kept of a file besides its codes, and holds equal values once. */
export class Details {
  constructor() {
    this.values = new Map();
    this.bytes = 0;
  }

  count(bytes, line) {
    this.bytes += bytes;
    if (this.bytes > MAX_DETAIL_BYTES) {
      throw pastLimit('64 MiB of different ids, numbers and names', line);
    }
  }

  single(text, line) {
    this.count(text.length, line);
    return copied(text);
  }

  /** Equal values give the same object, which nobody may change. */
  shared(value, line) {
    const json = JSON.stringify(value);
    if (!this.values.has(json)) {
      // Its text, its copy as an object, and their upkeep.
      this.count(4 * json.length, line);
      this.values.set(json, JSON.parse(json));
    }
    return this.values.get(json);
  }
}
