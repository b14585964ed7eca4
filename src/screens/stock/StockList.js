import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import Text from '../../components/display/Text';
import Awaiting from '../../components/feedback/Awaiting';
import EmptyState from '../../components/feedback/EmptyState';
import NoMatches from '../../components/feedback/NoMatches';
import List from '../../components/layout/List';
import ListItem from '../../components/layout/ListItem';
import { DISMISS_ON_DRAG } from '../../device/keyboard';
import { Boxes } from '../../theme/icons';
import ProductTotal from '../codes/ProductTotal';
import Unit from '../codes/Unit';
import useCodeLinks from '../codes/useCodeLinks';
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
      {...DISMISS_ON_DRAG}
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
