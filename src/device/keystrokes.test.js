import fc from 'fast-check';
import { trackKeystrokes } from './keystrokes.js';

const LABEL = '010952123400001321M3N7';

/** A native field, which obeys clear() only when no newer key has arrived. */
function openField() {
  const field = { text: '', now: 0, obeysClear: true };
  const keystrokes = trackKeystrokes(() => {
    if (field.obeysClear) {
      field.text = '';
    }
  });
  field.set = (text, gap) => {
    field.text = text;
    field.now += gap;
    keystrokes.change(text, field.now);
  };
  field.type = (keys, gap) =>
    [...keys].forEach(key => field.set(field.text + key, gap));
  field.enter = () => keystrokes.submit(field.text);
  return field;
}

test('scans never run together, whether or not the field is cleared', () => {
  const scan = fc.record({
    // Repeats, and serials that begin with the one before.
    text: fc.stringMatching(/^[12]{0,3}$/).map(serial => LABEL + serial),
    keysPerChange: fc.constantFrom(1, 2, 7, 100),
    obeysClear: fc.boolean(),
    sendsTwoEnters: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(scan, { minLength: 30, maxLength: 80 }), scans => {
      const field = openField();
      for (const { text, keysPerChange, obeysClear, sendsTwoEnters } of scans) {
        field.obeysClear = obeysClear;
        for (let at = 0; at < text.length; at += keysPerChange) {
          const keys = text.slice(at, at + keysPerChange);
          field.set(field.text + keys, keys.length * 5);
        }
        expect(field.enter()).toEqual({ text, source: 'scanner' });
        expect(sendsTwoEnters ? field.enter() : undefined).toBeUndefined();
      }
    }),
    { seed: 7, numRuns: 50 },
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

test('a stall inside a scan, or a rest before it, is not typing', () => {
  const field = openField();
  field.type(LABEL, 200);
  field.enter();
  field.type(LABEL[0], 60000);
  field.type(LABEL.slice(1, 9), 5);
  field.type(LABEL[9], 3000);
  field.type(LABEL.slice(10), 5);
  expect(field.enter()).toEqual({ text: LABEL, source: 'scanner' });
});

test('typing is still typing when changes are merged', () => {
  const field = openField();
  field.type(LABEL[0], 150);
  field.set(LABEL, 150 * (LABEL.length - 1));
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
