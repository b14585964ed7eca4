import { NOWHERE } from './deliveries/stepFunctions.js';

const WORDS = {
  inStock: 'In stock',
  shipped: 'Shipped',
  destroyed: 'Destroyed',
};

/** A state as the office reads it. Goods shipped to one of our own sites are still ours. */
export function whereaboutsOf({ state, gln }, isOwnSite) {
  if (gln === NOWHERE) {
    return 'Written off';
  }
  return state === 'shipped' && isOwnSite ? 'On its way' : WORDS[state];
}
