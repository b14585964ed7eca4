export { heldGoods, holdIndex } from '../holds.js';
export { Draft } from './draft.js';
export { createFrameReader } from './frames.js';
export { codeFrom, tickedScan } from './incomingScans.js';
export { JOIN_WINDOW_MS } from './joiner.js';
export { textOf, withLabelFacts } from './labelFacts.js';
export { nearMatchesAmong, swapYZ } from './nearMatch.js';
export * from './preparation.js';
export {
  confirmedFields,
  continuedFields,
  firstScanOf,
  reviewOf,
} from './review.js';
export { createSight } from './sight.js';
export { lineIndex, Tally } from './tally.js';
export { isAccepted, isSignalled, mostSerious, refuse } from './verdict.js';
