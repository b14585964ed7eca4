export { Draft } from './draft.js';
export { nearMatchesAmong, swapYZ } from './nearMatch.js';
export { preparationProblems, withPickLine } from './preparation.js';
export { createSight } from './sight.js';
export { verdictOn } from './verdict.js';
