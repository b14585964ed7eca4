import {
  hasSeparator,
  judgeScanner,
  layoutOf,
  readScan,
  readWarily,
} from '../../core/index.js';

/** The settings store's part that learns whether the hardware scanner drops separators. */
export function scannerTrust(get) {
  // A scan must not fail over this: unsaved, it only means asking again after a restart.
  const remember = changes =>
    get()
      .choose(changes)
      .catch(() => {});

  return {
    sendsSeparator: false,
    /** By GTIN, how the operator said that a product's labels are laid out. */
    labelLayouts: {},

    /** A reading, with `doubt` if the operator must choose among several. */
    read({ text, source, format }, today) {
      const options = { source, format, today };
      const { sendsSeparator, labelLayouts } = get();
      if (source !== 'scanner' || sendsSeparator) {
        return readScan(text, options);
      }
      const reading = readWarily(text, options, labelLayouts);
      if (reading.ok && hasSeparator(text)) {
        remember({ sendsSeparator: true });
      }
      return reading;
    },

    /** The findings on a read of the test barcode. A scanner that fails loses the trust. */
    testScanner(read) {
      const findings = judgeScanner(read);
      const found = name => findings.some(({ finding }) => finding === name);
      if (!found('other_barcode')) {
        remember({ sendsSeparator: found('separator'), labelLayouts: {} });
      }
      return findings;
    },

    /** Learns from the reading that the operator chose from a `doubt`. */
    async settleDoubt(reading) {
      if (reading.gtin) {
        const learnt = { [reading.gtin]: layoutOf(reading) };
        await remember({ labelLayouts: { ...get().labelLayouts, ...learnt } });
      }
    },
  };
}
