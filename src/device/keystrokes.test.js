import fc from 'fast-check';
import { trackKeystrokes } from './keystrokes.js';

const LABEL = '010952123400001321M3N7';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A native field, which obeys clear() only when no newer key has arrived. */
function openField() {
  const field = { text: '', obeysClear: true, reads: [] };
  const keystrokes = trackKeystrokes({
    onRead: read => field.reads.push(read) && read,
    clearField() {
      if (field.obeysClear) {
        field.text = '';
      }
    },
  });
  field.set = (text, gap) => {
    jest.advanceTimersByTime(gap);
    field.text = text;
    keystrokes.change(text, Date.now());
  };
  field.type = (keys, gap) =>
    [...keys].forEach(key => field.set(field.text + key, gap));
  field.enter = keystrokes.submit;
  return field;
}

const ENDINGS = [
  field => field.enter(),
  field => [field.enter(), field.enter()],
  field => field.type('\t', 5),
  field => field.type('\r\n', 5),
  () => jest.advanceTimersByTime(900),
];

test('scans never run together, however they end and whether or not the field is cleared', () => {
  const scan = fc.record({
    // Repeats, and serials that begin with the one before.
    text: fc.stringMatching(/^[12]{0,3}$/).map(serial => LABEL + serial),
    keysPerChange: fc.constantFrom(1, 2, 7, 100),
    obeysClear: fc.boolean(),
    end: fc.constantFrom(...ENDINGS),
  });
  fc.assert(
    fc.property(fc.array(scan, { minLength: 30, maxLength: 80 }), scans => {
      const field = openField();
      for (const { text, keysPerChange, obeysClear, end } of scans) {
        field.obeysClear = obeysClear;
        for (let at = 0; at < text.length; at += keysPerChange) {
          const keys = text.slice(at, at + keysPerChange);
          field.set(field.text + keys, keys.length * 5);
        }
        end(field);
      }
      expect(field.reads).toEqual(
        scans.map(({ text }) => ({ text, source: 'scanner' })),
      );
    }),
    { seed: 7, numRuns: 20 },
  );
});

test('scans that reach JavaScript in one change are parted at their line ends', () => {
  const field = openField();
  field.set(`${LABEL}1\n${LABEL}2\n${LABEL}`, 5);
  field.type('3\n', 5);
  expect(field.reads.map(read => read.text)).toEqual(
    [1, 2, 3].map(last => LABEL + last),
  );
});

test('the field does not grow through a shift', () => {
  const field = openField();
  for (let count = 0; count < 500; count++) {
    field.type(LABEL, 5);
    field.enter();
    expect(field.text.length).toBeLessThan(300);
  }
});

test.each([
  [2, 'scanner'],
  [35, 'scanner'],
  [90, 'typed'],
  [400, 'typed'],
])('keys %d ms apart come from: %s', (gap, source) => {
  const field = openField();
  field.type(LABEL, gap);
  expect(field.enter()).toEqual({ text: LABEL, source });
});

test('a stall neither ends a scan nor makes it typing, from a scanner that sends Enter', () => {
  const field = openField();
  field.type(LABEL, 5);
  field.enter();
  field.type(LABEL[0], 60000);
  field.type(LABEL.slice(1, -2), 5);
  field.type(LABEL.at(-2), 600);
  field.type(LABEL.at(-1), 5);
  expect(field.enter()).toEqual({ text: LABEL, source: 'scanner' });
});

test('a stall does not cut short the first scan, whose ending is not known yet', () => {
  const field = openField();
  field.type(LABEL.slice(0, -1), 5);
  field.type(LABEL.at(-1), 600);
  field.enter();
  expect(field.reads).toEqual([{ text: LABEL, source: 'scanner' }]);
});

test('a scanner that wakes slowly keeps its first key, without which a unit reads as a lot', () => {
  const field = openField();
  field.type(LABEL[0], 5);
  jest.advanceTimersByTime(2000);
  field.type(LABEL.slice(1), 5);
  expect(field.enter()).toEqual({ text: LABEL, source: 'scanner' });
});

test('a busy phone that hands over two keys in each slow frame does not make a scan typing', () => {
  const field = openField();
  [...LABEL].forEach((key, at) => field.type(key, at % 2 ? 0 : 100));
  expect(field.enter().source).toBe('scanner');
});

test('a pause does not end typing', () => {
  const field = openField();
  field.type(LABEL, 200);
  field.type('8', 60000);
  field.enter();
  expect(field.reads).toEqual([{ text: `${LABEL}8`, source: 'typed' }]);
});

test('a stray key does not harm the next scan', () => {
  const field = openField();
  field.type('x', 5);
  jest.advanceTimersByTime(2000);
  field.type(LABEL, 5);
  expect(field.enter()).toEqual({ text: LABEL, source: 'scanner' });
});

test('typing is still typing when changes are merged', () => {
  const field = openField();
  field.type(LABEL[0], 150);
  // No timer runs while the thread is busy.
  jest.setSystemTime(Date.now() + 150 * (LABEL.length - 1));
  field.set(LABEL, 0);
  expect(field.enter().source).toBe('typed');
});

test('Backspace corrects typing and never brings back an earlier scan', () => {
  const field = openField();
  field.type(LABEL, 5);
  field.enter();
  field.type('9', 200);
  field.set(LABEL, 200);
  field.set(LABEL.slice(0, -1), 200);
  field.type('395212340000000229', 200);
  expect(field.enter()).toEqual({
    text: '395212340000000229',
    source: 'typed',
  });
});
