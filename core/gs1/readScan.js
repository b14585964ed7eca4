import { GS } from './elementString.js';
import { showsWrongLayout } from './keyboardLayout.js';
import { ssccKey } from './keys.js';
import { refusal } from './refusal.js';
import { readSymbol } from './symbologies.js';

export const MAX_SCAN_LENGTH = 4096;

/** Keyboards have no GS key, so `~` and `|` stand in, except within a URL. */
export const withSeparators = text =>
  (text.includes('~') || text.includes('|')) && !/^(\]..)?https?:/i.test(text)
    ? text.replace(/[~|]/g, GS)
    : text;

function asPrinted(typed) {
  const text = typed.replace(/\s/g, '');
  return /^\d{18}$/.test(text) ? ssccKey(text) : text;
}

/**
 * Reads one label, from `options.source`: 'camera' (default), 'scanner' or
 * 'typed'. `options.format` is camera-kit's codeFormat, and `options.today` the
 * Date that places two-digit years. Never throws.
 */
export function readScan(text, options) {
  if (typeof text !== 'string') {
    return refusal('not_gs1');
  }
  if (text.length > MAX_SCAN_LENGTH) {
    return refusal('bad_length');
  }
  const source = options?.source;
  const today = options?.today;
  if (source !== 'scanner' && source !== 'typed') {
    return readSymbol(text.trim(), options?.format, today);
  }
  const keyed = source === 'typed' ? asPrinted(text) : text.trim();
  const reading = readSymbol(withSeparators(keyed), options.format, today);
  return reading.ok || !showsWrongLayout(keyed)
    ? reading
    : refusal('keyboard_layout');
}
