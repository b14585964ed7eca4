export { applyEvent, keysOf } from './applyEvent.js';
export { contentsOf, levelFrom, levelOf } from './contents.js';
export { addFlag } from './flags.js';
export { compareInventory } from './inventory.js';
export { sameEntry, StockView } from './view.js';
