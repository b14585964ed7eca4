import PickLine from './PickLine';

/** A List's section of the lines of a picking list or a delivery. */
export const pickSection = (picking, title) => ({
  key: 'picking',
  title,
  data: picking?.lines ?? [],
  keyExtractor: line => line.gtin,
  renderItem: ({ item }) => <PickLine line={item} />,
});
