const WORDS = {
  inStock: 'In stock',
  shipped: 'Shipped',
  destroyed: 'Destroyed',
};

/** A state as the office reads it. Goods shipped to one of our own sites are still ours. */
export const whereaboutsOf = (state, isOwnSite) =>
  state === 'shipped' && isOwnSite ? 'On its way' : WORDS[state];
