export const capitalised = word =>
  word[0].toUpperCase() + word.slice(1).replaceAll('_', ' ');

export const optionsOf = words => words.map(word => [word, capitalised(word)]);

export const placeOptions = (locations, value = 'id') =>
  locations.map(place => [place[value], place.name]);

export const FLAGS = {
  not_in_stock: 'Not in stock',
  already_in_stock: 'Already in stock',
  expired: 'Expired',
  label_differs: 'Lot or expiry differs',
  other_source: 'In stock at another site',
  never_shipped: 'Never shipped',
  contents_left: 'Contents left behind',
  not_in_parent: 'Not in that container',
  at_destination: 'Already at destination',
  destroyed: 'Destroyed earlier',
  cycle: 'Inside itself',
  too_deep: 'Nested too deep',
  on_hold: 'On hold',
  already_held: 'Not taken from the file',
  declared_in_error: 'Supplier declared an error',
  over_pick: 'Over its list',
  list_closed: 'List was closed',
  other_counterpart: 'Not its list’s counterpart',
  left_site: 'Phone had left the site',
  future_time: 'Clock ahead',
};
