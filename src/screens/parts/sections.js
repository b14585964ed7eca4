import ListItem from '../../components/ListItem';
import Unit from './Unit';

/** A List section of codes. `propsOf(code)` gives further props for each card. */
export const unitSection = (key, title, data, propsOf) => ({
  key,
  title,
  data,
  renderItem: ({ item }) => (
    <ListItem>
      <Unit code={item} {...propsOf?.(item)} />
    </ListItem>
  ),
});

/** What an inventory did not find, and what it found that was not expected. */
export const reportSections = (t, report) =>
  ['missing', 'extra'].map(kind => ({
    ...unitSection(
      kind,
      t(`report.${kind}Title`),
      report?.[kind] ?? [],
      key => ({ code: { key } }),
    ),
    keyExtractor: key => key,
  }));
