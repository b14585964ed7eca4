import { counted } from '../../../core/counted.js';
import { keyFromUri, readScan } from '../../../core/gs1/index.js';
import { pastLimit } from './faults.js';
import { MAX_CODE_MENTIONS, MAX_FILE_CODES } from './limits.js';

const LINK_WITH_LABEL = /^http.*(\/10\/|[?&]1[07]=)/i;

/**
 * Numbers a file's codes from 0, so that each is held once however often it is
 * listed, and in whichever form.
 */
export class CodeTable {
  constructor(details) {
    this.details = details;
    this.numbers = new Map();
    // A key, or the URI of what is no valid SGTIN or SSCC.
    this.keys = [];
    // The line on which each of the latter first stands, by number.
    this.unusable = new Map();
    // The lot and expiry that Digital Links carry, by number.
    this.labels = new Map();
    this.mentions = 0;
  }

  numberOf(uri, line) {
    this.mentions += 1;
    if (this.mentions > MAX_CODE_MENTIONS) {
      throw pastLimit(
        `${counted(MAX_CODE_MENTIONS, 'listing')} of codes`,
        line,
      );
    }
    const key = keyFromUri(uri);
    const number =
      this.numbers.get(key ?? ` ${uri}`) ?? this.add(key, uri, line);
    if (key && LINK_WITH_LABEL.test(uri)) {
      const { lot, expiry } = readScan(uri);
      this.labels.set(number, this.details.shared({ lot, expiry }, line));
    }
    return number;
  }

  add(key, uri, line) {
    const number = this.keys.length;
    if (number === MAX_FILE_CODES) {
      throw pastLimit(counted(MAX_FILE_CODES, 'code'), line);
    }
    // The space keeps any text from passing for a key.
    const name = key ?? this.details.single(` ${uri}`, line);
    this.keys.push(name);
    this.numbers.set(name, number);
    if (!key) {
      this.unusable.set(number, line);
    }
    return number;
  }
}
