import { isSscc } from '../gs1/index.js';
import { addsTo, fit, joined } from './labelFacts.js';
import { createSight, OUT_OF_VIEW_MS } from './sight.js';

const allFit = scans =>
  scans.every(a => scans.every(b => fit(a.reading, b.reading)));

const nameOf = scan => scan.reading.key ?? scan.texts[0];

/** One scan for each key or serial in a frame. A label may print its own twice. */
function unitsIn(scans) {
  const units = new Map();
  for (const scan of scans.filter(({ reading }) => reading.key)) {
    const same = units.get(scan.reading.key);
    units.set(scan.reading.key, same ? joined(same, scan) : scan);
  }
  // An SSCC comes first: it may be the parent, or hold the others.
  const keyed = Array.from(units.values()).sort(
    (a, b) => isSscc(b.reading.key) - isSscc(a.reading.key),
  );
  const serials = new Set(keyed.map(({ reading }) => reading.serial));
  return keyed.concat(
    scans.filter(({ reading: { serial } }) => serial && !serials.has(serial)),
  );
}

/**
 * A camera reports every barcode in view, many times a second. The function
 * returned takes one frame's scans and gives what is new in it, with the
 * barcodes of one label joined. A scan that it gives may have:
 *
 * stillInView  its unit was given before, and it only brings further barcodes
 * amongOthers  several labels are in view, so it must not be joined unasked
 * keysInView   the keys of those labels
 */
export function createFrameReader() {
  const isPresented = createSight();
  let lastFrames = [];

  // A frame often misses a barcode, so one that shows a single unit proves
  // little if these details were beside another unit a moment ago.
  const wasBesideAnother = (unit, part) =>
    lastFrames.some(
      ({ units, parts }) =>
        parts.includes(nameOf(part)) &&
        units.some(name => name !== nameOf(unit)),
    );

  function remember(units, parts, time) {
    lastFrames = lastFrames.filter(frame => time - frame.time < OUT_OF_VIEW_MS);
    if (parts.length > 0) {
      const [unitNames, partNames] = [units.map(nameOf), parts.map(nameOf)];
      lastFrames.push({ time, units: unitNames, parts: partNames });
    }
  }

  function withoutUnit(parts, isNew) {
    const fresh = parts.filter(isNew);
    if (!allFit(parts)) {
      return fresh.map(part => ({ ...part, amongOthers: true }));
    }
    return fresh.length > 0 ? [fresh.reduce(joined)] : [];
  }

  function oneLabel(unit, parts, time) {
    const label = parts.reduce(joined, unit);
    const stillInView = !isPresented(nameOf(unit), time);
    const fresh = label.texts.filter(text =>
      isPresented(`${nameOf(unit)} with ${text}`, time),
    );
    return fresh.length > 0 ? [{ ...label, stillInView }] : [];
  }

  // A serial that is passed over here is new again once it is alone in view.
  function severalLabels(scans, time) {
    const keysInView = new Set(scans.flatMap(scan => scan.reading.key ?? []));
    return scans
      .filter(scan =>
        isPresented(scan.reading.key ?? `${nameOf(scan)} among others`, time),
      )
      .map(scan => ({ ...scan, amongOthers: true, keysInView }));
  }

  return (scans, time) => {
    const readable = scans.filter(({ reading }) => reading.ok);
    // A carrier's own barcode beside a GS1 one is not a mistake.
    const unreadable = scans
      .filter(scan => !scan.reading.ok && isPresented(nameOf(scan), time))
      .filter(
        ({ reading }) => !readable.length || reading.reason !== 'not_gs1',
      );
    const units = unitsIn(readable);
    const parts = readable.filter(({ reading: r }) => !r.key && !r.serial);
    const fresh = parts.filter(part => isPresented(nameOf(part), time));
    remember(units, parts, time);
    if (units.length === 0) {
      return unreadable.concat(
        withoutUnit(parts, part => fresh.includes(part)),
      );
    }

    const [unit] = units;
    const useful = parts.filter(part =>
      units.some(({ reading }) => addsTo(reading, part.reading)),
    );
    const isOneLabel =
      units.length === 1 &&
      allFit(useful) &&
      !useful.some(part => wasBesideAnother(unit, part));
    return unreadable.concat(
      isOneLabel
        ? oneLabel(unit, useful, time)
        : severalLabels(units.concat(useful), time),
    );
  };
}
