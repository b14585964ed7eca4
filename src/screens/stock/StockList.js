import { useTranslation } from 'react-i18next';
import Awaiting from '../../components/Awaiting';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import ListItem from '../../components/ListItem';
import NoMatches from '../../components/NoMatches';
import ProductTotal from '../../components/ProductTotal';
import Text from '../../components/Text';
import { Boxes } from '../../theme/icons';
import useCodeLinks from '../hooks/useCodeLinks';
import Unit from '../parts/Unit';
import useStockItems from './useStockItems';

export default function StockList({ state, text }) {
  const { t } = useTranslation();
  const { toDetail } = useCodeLinks();
  const { query, toggle, showMore } = useStockItems(state, text);

  if (!query.data) {
    return <Awaiting queries={[query]} />;
  }

  const renderItem = ({ item }) => (
    <ListItem depth={item.depth}>
      {item.total > 0 && (
        <Text role="heading" variant="strong">
          {t('stock.matches', { count: item.total })}
        </Text>
      )}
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
          knownState={state}
          link={toDetail(item.row)}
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
          <NoMatches text={t('stock.noMatchesHelp')} />
        ) : (
          <EmptyState
            icon={Boxes}
            title={t(`stock.empty.${state ?? 'all'}`)}
            text={
              state === 'inbound'
                ? t('stock.emptyInboundHelp')
                : t('stock.emptyHelp')
            }
          />
        )
      }
    />
  );
}
