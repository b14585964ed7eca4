import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Text from '../../components/display/Text';
import Awaiting from '../../components/feedback/Awaiting';
import EmptyBody from '../../components/feedback/EmptyBody';
import EmptyState from '../../components/feedback/EmptyState';
import CheckRow from '../../components/forms/CheckRow';
import Column from '../../components/layout/Column';
import List from '../../components/layout/List';
import { useDraft, useStock } from '../../store';
import { showError } from '../../utils/toast';
import useQuery from '../page/useQuery';
import ChildRow from './ChildRow';

const setAll = all => useDraft.getState().setAllChildren(all).catch(showError);

/** Disaggregation: the parent's children, each to be ticked or scanned. */
export default function ChildTable() {
  const { t } = useTranslation();
  const parentKey = useDraft(draft => draft.parent?.key);
  const all = useDraft(draft => Boolean(draft.event?.allChildren));
  const isKnown = useDraft(draft => draft.parent?.contentsKnown);
  const rows = useDraft(draft => draft.rows);
  const query = useQuery(
    useCallback(
      async () => ({
        parentKey,
        children: parentKey
          ? await useStock.getState().children(parentKey)
          : [],
      }),
      [parentKey],
    ),
    useStock(stock => stock.revision),
  );

  if (!parentKey) {
    return (
      <EmptyBody title={t('unpack.noParent')} text={t('unpack.noParentHelp')} />
    );
  }
  if (query.data?.parentKey !== parentKey) {
    return <Awaiting queries={[query]} />;
  }

  const { children } = query.data;
  const chosen = new Map(rows.map(row => [row.key, row]));
  const held = new Set(children.map(child => child.key));
  const data = rows
    .filter(row => !held.has(row.key))
    .concat(children.map(child => chosen.get(child.key) ?? child));

  return (
    <List
      data={data}
      renderItem={({ item }) => (
        <ChildRow code={item} checked={all || chosen.has(item.key)} />
      )}
      ListHeaderComponent={
        <CheckRow
          head
          label={t('unpack.selectAll')}
          checked={all}
          onChange={setAll}
        >
          <Column grow>
            <Text variant="value">{t('unpack.selectAll')}</Text>
          </Column>
          {data.length > 0 && (
            <Text variant="label" color="textMuted">
              {t('unpack.selected', {
                selected: all ? data.length : rows.length,
                total: data.length,
              })}
            </Text>
          )}
        </CheckRow>
      }
      ListEmptyComponent={
        <EmptyState
          title={isKnown ? t('code.empty') : t('code.contentsUnknown')}
          text={t('unpack.unknownHelp')}
        />
      }
    />
  );
}
