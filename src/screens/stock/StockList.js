import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Awaiting from '../../components/Awaiting';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { Boxes, Search } from '../../components/icons';
import List from '../../components/List';
import ListItem from '../../components/ListItem';
import ProductTotal from '../../components/ProductTotal';
import Unit from '../parts/Unit';
import useStockItems from './useStockItems';

export default function StockList({ state, text }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, toggle, showMore } = useStockItems(state, text);

  if (!query.data) {
    return <Awaiting query={query} />;
  }

  const renderItem = ({ item }) => (
    <ListItem depth={item.depth}>
      {item.group && (
        <ProductTotal
          {...item.group}
          expanded={item.limit > 0}
          onPress={() => toggle(item)}
        />
      )}
      {item.row && (
        <Unit
          code={item.row}
          underProduct={item.depth > 0}
          link={{
            onPress: () => navigation.push('Lookup', { code: item.row.key }),
          }}
        />
      )}
      {item.more && (
        <Button
          kind="link"
          label={t('stock.showMore')}
          onPress={() => showMore(item)}
        />
      )}
    </ListItem>
  );

  return (
    <List
      data={query.data}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      ListEmptyComponent={
        text.trim() ? (
          <EmptyState
            icon={Search}
            title={t('common.noMatches')}
            text={t('stock.noMatchesHelp')}
          />
        ) : (
          <EmptyState
            icon={Boxes}
            title={t(`stock.empty.${state ?? 'all'}`)}
            text={t('stock.emptyHelp')}
          />
        )
      }
    />
  );
}
