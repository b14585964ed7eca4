import List from '../../components/List';
import OffList from '../../components/OffList';
import { useDraft } from '../../store';
import PickLine from '../parts/PickLine';

const gtinOf = line => line.gtin;
const renderLine = ({ item }) => <PickLine line={item} />;

export default function ExpectedList() {
  const picking = useDraft(draft => draft.picking);
  return picking ? (
    <List
      data={picking.lines}
      keyExtractor={gtinOf}
      renderItem={renderLine}
      ListHeaderComponent={
        picking.unlisted + picking.unknown > 0 ? (
          <OffList picking={picking} />
        ) : null
      }
    />
  ) : null;
}
