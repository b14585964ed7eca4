import { labelOf } from '../../../core/gs1/index.js';
import { MAX_NESTING } from '../../../core/limits.js';
import { shortened } from '../../input/quoted.js';
import { brokenFile, pastLimit } from './faults.js';

export const LOOSE = -1;

export const tooDeep = line =>
  pastLimit(`${MAX_NESTING} levels of containers in depth`, line);

/** Which of a file's codes is inside which, as its events go by. */
export class Packing {
  constructor(codes) {
    this.codes = codes;
    this.parents = new Int32Array(codes.keys.length).fill(LOOSE);
    this.children = new Map();
  }

  childrenOf(code) {
    return Array.from(this.children.get(code) ?? []);
  }

  hasChildren(code) {
    return this.children.get(code)?.size > 0;
  }

  ancestorsOf(code, line) {
    const found = [];
    for (let at = this.parents[code]; at !== LOOSE; at = this.parents[at]) {
      if (found.push(at) >= MAX_NESTING) {
        throw tooDeep(line);
      }
    }
    return found;
  }

  takeOut(code) {
    this.children.get(this.parents[code])?.delete(code);
    this.parents[code] = LOOSE;
  }

  pack({ parent, codes, line }) {
    const holders = [parent, ...this.ancestorsOf(parent, line)];
    const children = this.children.get(parent) ?? new Set();
    this.children.set(parent, children);
    for (const code of codes) {
      if (holders.includes(code)) {
        const key = this.codes.keys[code];
        const name = this.codes.unusable.has(code) ? key.trim() : labelOf(key);
        throw brokenFile(`${shortened(name)} is packed inside itself.`, line);
      }
      this.takeOut(code);
      this.parents[code] = parent;
      children.add(code);
    }
  }

  /** An event that lists nothing empties its parent. */
  unpack({ parent, codes, hasQuantities, line }) {
    const leaving =
      codes.length > 0 || hasQuantities
        ? codes.filter(code => this.ancestorsOf(code, line).includes(parent))
        : this.childrenOf(parent);
    leaving.forEach(code => this.takeOut(code));
  }
}
