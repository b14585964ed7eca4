// Sections for a List, shared by the screens that show codes.
import ListItem from '../../components/layout/ListItem';
import Unit from '../codes/Unit';
import PickLine from '../picking/PickLine';

/** Cards of codes. `propsOf(code)` gives further props for each, or `Card` to take Unit's place. */
export const unitSection = (key, title, data, propsOf) => ({
  key,
  title,
  data,
  renderItem({ item }) {
    const { Card = Unit, ...props } = propsOf(item);
    return (
      <ListItem depth={item.depth}>
        <Card code={item} {...props} />
      </ListItem>
    );
  },
});

/** What an inventory did not find, and what it found that was not expected. */
export const reportSections = (t, report, linkOf) =>
  ['missing', 'extra'].map(kind => ({
    ...unitSection(
      kind,
      t(`report.${kind}Title`),
      report?.[kind] ?? [],
      key => ({ code: { key }, link: linkOf({ key }) }),
    ),
    keyExtractor: key => key,
  }));

export const pickSection = (picking, title) => ({
  key: 'picking',
  title,
  data: picking?.lines ?? [],
  keyExtractor: line => line.gtin,
  renderItem: ({ item }) => <PickLine line={item} />,
});
