import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { labelOf } from '../../../core/index.js';
import Awaiting from '../../components/Awaiting';
import EmptyState from '../../components/EmptyState';
import Facts from '../../components/Facts';
import { Search } from '../../components/icons';
import List from '../../components/List';
import ListItem from '../../components/ListItem';
import { useStock } from '../../store';
import { formatDateTime } from '../../utils/format';
import useQuery from '../hooks/useQuery';
import { unitSection } from '../parts/sections';
import Unit from '../parts/Unit';

/** The rows below a container, depth first, through those that are `open`. */
async function branchesOf(key, open, depth = 0) {
  const children = await useStock.getState().children(key);
  const below = await Promise.all(
    children.map(child =>
      open.includes(child.key) ? branchesOf(child.key, open, depth + 1) : [],
    ),
  );
  return children.flatMap((child, at) => [{ ...child, depth }, ...below[at]]);
}

/** A code as stock knows it, with the containers above it and the tree below it. */
export default function CodeTree({ code }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState([]);
  const query = useQuery(
    useCallback(async () => {
      const row = await useStock.getState().lookUp(code);
      return row && { row, branches: await branchesOf(code, open) };
    }, [code, open]),
    useStock(stock => stock.revision),
  );

  if (query.data === null) {
    return (
      <EmptyState
        icon={Search}
        title={t('lookup.unknown')}
        text={t('lookup.unknownHelp', { code: labelOf(code) })}
      />
    );
  }
  if (!query.data) {
    return <Awaiting query={query} />;
  }

  function toggleLink({ key, childCount }) {
    const isOpen = open.includes(key);
    return childCount > 0
      ? {
          label: isOpen ? t('code.hideContents') : t('code.showContents'),
          'aria-expanded': isOpen,
          onPress: () =>
            setOpen(
              isOpen ? open.filter(other => other !== key) : [...open, key],
            ),
        }
      : undefined;
  }

  const { row, branches } = query.data;
  const facts = [
    { label: t('lookup.gtin'), value: row.gtin },
    { label: t('lookup.lastEvent'), value: formatDateTime(t, row.updatedAt) },
  ];
  return (
    <List
      ListHeaderComponent={<Unit code={row} footer={<Facts facts={facts} />} />}
      sections={[
        unitSection('above', t('lookup.above'), row.above, ({ key }) => ({
          link: { onPress: () => navigation.push('Lookup', { code: key }) },
        })),
        {
          key: 'below',
          title: t('lookup.below'),
          data: branches,
          renderItem: ({ item }) => (
            <ListItem depth={item.depth}>
              <Unit code={item} link={toggleLink(item)} />
            </ListItem>
          ),
        },
      ]}
    />
  );
}
