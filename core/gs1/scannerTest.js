import { showsWrongLayout } from './keyboardLayout.js';
import { hasSeparator } from './lostSeparator.js';

// Letters and signs that change places among keyboard layouts, in both cases.
const LETTERS = 'Yz-Qa/';
const DIGITS = '0123456789';

/** The scanner test's barcode. Its AIs are for internal use, so it names no goods. */
export const SCANNER_TEST = `(91)${LETTERS}(92)${DIGITS}`;

const PARTS = new RegExp(`^(.*?)91(.{${LETTERS.length}})(.*)92${DIGITS}(.*)$`);

function lettersFinding(letters) {
  if (letters === LETTERS) {
    return 'letters';
  }
  return letters.toLowerCase() === LETTERS.toLowerCase()
    ? 'caps_lock'
    : 'layout';
}

function separatorFinding(between) {
  if (between === '') {
    return 'no_separator';
  }
  return [...between].every(hasSeparator) ? 'separator' : 'other_separator';
}

function affixFinding(prefix, suffix) {
  if (suffix === '' && /^(\]d2|\]?C1)$/i.test(prefix)) {
    return 'identifier';
  }
  return [...prefix, ...suffix].every(hasSeparator)
    ? 'no_identifier'
    : 'affixes';
}

function findingsOf({ text, source }) {
  const parts = PARTS.exec(text.trim());
  if (!parts) {
    return [showsWrongLayout(text) ? 'layout' : 'other_barcode'];
  }
  const [, prefix, letters, between, suffix] = parts;
  return [
    separatorFinding(between),
    lettersFinding(letters),
    source === 'scanner' ? 'speed' : 'slow',
    affixFinding(prefix, suffix),
  ];
}

const GRADES = {
  separator: 'works',
  letters: 'works',
  speed: 'works',
  identifier: 'works',
  no_identifier: 'advice',
};

/** What a read of SCANNER_TEST shows, each graded 'works', 'advice' or 'fault'. */
export const judgeScanner = read =>
  findingsOf(read).map(finding => ({
    finding,
    grade: GRADES[finding] ?? 'fault',
  }));
