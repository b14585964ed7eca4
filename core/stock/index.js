export { applyEvent, applyEvents } from './applyEvent.js';
export { contentsOf, isEmpty, levelFrom, levelOf } from './contents.js';
export { Count } from './count.js';
export { copyOf, inside } from './entry.js';
export { addFlag, flagsOf, skippedKeysOf } from './flags.js';
export { byStepOrder, decideStep, keysOf, stepsOf } from './steps.js';
export { StockView } from './view.js';
