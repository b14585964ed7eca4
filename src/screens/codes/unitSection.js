import ListItem from '../../components/layout/ListItem';
import Unit from './Unit';

/** A List's section of codes. `propsOf(code)` gives further props for each card, or another `Card`. */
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
