import fc from 'fast-check';
import { checkDigit, createFrameReader } from '../index.js';
import { item, sscc } from '../testing/goods.js';
import { answer, draftOf, give, scanOf } from '../testing/scanning.js';

const FACTS = ['lot', 'contentGtin', 'contentCount'];

/** The nth label's barcodes, that with its SSCC or serial first, and the row that it should make. */
function labelOf(kind, n) {
  const digits = `095211410003${n}`;
  const gtin = digits + checkDigit(digits);
  const lot = `L${n}`;
  const content = { contentGtin: gtin, contentCount: 10 + n };
  return {
    bare: { barcodes: [sscc(n)], row: { key: sscc(n) } },
    pallet: {
      barcodes: [sscc(n), `02${gtin}37${10 + n}`, `10${lot}`],
      row: { key: sscc(n), lot, ...content },
    },
    carton: {
      barcodes: [item(n, gtin), `10${lot}`],
      row: { key: item(n, gtin), lot },
    },
    box: {
      barcodes: [`21${n}`, `01${gtin}10${lot}`],
      row: { key: item(n, gtin), lot },
    },
  }[kind];
}

const labelSets = fc
  .array(fc.constantFrom('bare', 'pallet', 'pallet', 'carton', 'box'), {
    minLength: 2,
    maxLength: 5,
  })
  .map(kinds => kinds.map(labelOf));

const shuffled = list => fc.shuffledSubarray(list, { minLength: list.length });

const forAny = (readsOf, check) =>
  fc.assert(
    fc.property(
      labelSets.chain(labels => fc.tuple(fc.constant(labels), readsOf(labels))),
      ([labels, reads]) => {
        check(labels, reads, draftOf('receipt'));
      },
    ),
    { seed: 4, numRuns: 1000 },
  );

/** Answers as an operator who can see the labels. */
function answerTruly(labels, draft, now) {
  while (draft.incoming.question) {
    const { reason, key, keys, scan } = draft.incoming.question;
    const own = labels.find(({ barcodes }) =>
      scan.texts.every(text => barcodes.includes(text)),
    )?.row.key;
    answer(
      draft,
      reason === 'join' ? key === own : keys.includes(own) && own,
      now,
    );
  }
}

const wrongCodes = (labels, draft) =>
  Array.from(draft.codes.values()).filter(code => {
    const row = labels.find(label => label.row.key === code.key)?.row;
    return !row || FACTS.some(fact => code[fact] && code[fact] !== row[fact]);
  });

const MISPRINTED = '00395212340000000228';

// Barcodes of two labels that are read back to back, that agree, and that the last
// row has no use for, are exactly what one label looks like. No reader can tell.
test('of barcodes in any order, only an unbroken run is joined without a question', () => {
  forAny(
    labels =>
      shuffled([MISPRINTED, ...labels.flatMap(label => label.barcodes)]),
    (labels, texts, draft) => {
      for (const text of texts) {
        give(draft, scanOf(text, { source: 'scanner' }));
        if (draft.incoming.question) {
          break;
        }
      }
      const wrong = wrongCodes(labels, draft);
      for (const { raw, seq } of wrong) {
        const last = Array.from(draft.codes.values())[seq - 2];
        const lastLabel = labels.find(({ row }) => row.key === last?.key);
        const lacked = (!wrong.includes(last) && lastLabel?.barcodes) || [];
        expect(raw.split(' ').filter(text => lacked.includes(text))).toEqual(
          [],
        );
        const places = raw.split(' ').map(text => texts.indexOf(text));
        expect(Math.max(...places) - Math.min(...places)).toBe(
          places.length - 1,
        );
      }
    },
  );
});

test('labels read one at a time, each in an order of its own, make the right rows', () => {
  forAny(
    labels =>
      fc.tuple(
        ...labels
          .filter(({ barcodes }) => barcodes.length > 1)
          .map(({ barcodes }) => shuffled(barcodes)),
      ),
    (labels, orders, draft) => {
      for (const text of orders.flat()) {
        give(draft, scanOf(text, { source: 'scanner' }));
        answerTruly(labels, draft);
      }
      expect(Array.from(draft.codes.values())).toMatchObject(
        labels.filter(({ row }) => row.lot).map(({ row }) => row),
      );
    },
  );
});

test('a camera that has several labels in view, and misses any of their barcodes, mixes none up', () => {
  forAny(
    labels =>
      fc.array(
        fc.shuffledSubarray(
          labels.flatMap(label => label.barcodes),
          { minLength: 1 },
        ),
        { minLength: 30, maxLength: 30 },
      ),
    (labels, frames, draft) => {
      const read = createFrameReader();
      frames.forEach((some, at) => {
        // One frame a second is sharp enough for every barcode.
        const texts = at % 10 ? some : labels.flatMap(label => label.barcodes);
        const seenAt = at * 100;
        const scans = texts.map(text => scanOf(text, { seenAt }));
        read(scans, seenAt).forEach(scan => give(draft, scan));
        answerTruly(labels, draft, seenAt);
      });
      expect(wrongCodes(labels, draft)).toEqual([]);
    },
  );
});
