import { useTranslation } from 'react-i18next';
import Column from '../../components/Column';
import InventoryTotals from '../../components/InventoryTotals';
import List from '../../components/List';
import ListItem from '../../components/ListItem';
import Notice from '../../components/Notice';
import OffList from '../../components/OffList';
import ProductTotal from '../../components/ProductTotal';
import { useDraft, useReference } from '../../store';
import { formatLevels } from '../../utils/format';
import useContentsLink from '../hooks/useContentsLink';
import EventSummary from '../parts/EventSummary';
import PickLine from '../parts/PickLine';
import RemoveButton from '../parts/RemoveButton';
import { reportSections, unitSection } from '../parts/sections';
import DeclareEmpty from './DeclareEmpty';

const gtinOf = item => item.gtin;

/** What Confirm would save, with whatever needs attention first. */
export default function ReviewList({ event, review }) {
  const { t } = useTranslation();
  const { problems, warnings, containers, products, report, offersEmpty } =
    review;
  const count = useDraft(draft => draft.rows.length);
  const totals = useDraft(draft => draft.totals);
  const picking = useDraft(draft => draft.picking);
  const productsByGtin = useReference(reference => reference.productsByGtin);
  const contentsLink = useContentsLink();

  const removable = row => ({
    children: row.key !== event.parentKey && <RemoveButton code={row.key} />,
  });
  const sections = [
    unitSection('problems', t('review.problems'), problems, removable),
    unitSection('warnings', t('review.warnings'), warnings, removable),
    ...reportSections(t, report),
    {
      key: 'picking',
      title: t('event.pickList'),
      data: picking?.lines ?? [],
      keyExtractor: gtinOf,
      renderItem: ({ item }) => <PickLine line={item} />,
    },
    unitSection(
      'containers',
      offersEmpty ? t('review.goesWith') : t('code.containers'),
      containers,
      row => ({
        link: contentsLink(row),
        footer: offersEmpty && <DeclareEmpty container={row} />,
      }),
    ),
    {
      key: 'products',
      title: t('review.byProduct'),
      data: products,
      keyExtractor: gtinOf,
      renderItem: ({ item }) => (
        <ListItem>
          <ProductTotal name={productsByGtin.get(item.gtin)?.name} {...item} />
        </ListItem>
      ),
    },
  ];

  return (
    <List
      sections={sections}
      ListHeaderComponent={
        <Column gap="sm">
          {problems.length > 0 && (
            <Notice
              tone="danger"
              title={t('review.problemCount', { count: problems.length })}
              text={t('review.problemHelp')}
            />
          )}
          {warnings.length > 0 && (
            <Notice
              tone="warning"
              title={t('review.warningCount', { count: warnings.length })}
              text={t('review.warningHelp')}
            />
          )}
          {picking?.short && (
            <Notice tone="warning" title={t('review.short')} />
          )}
          {picking && <OffList picking={picking} />}
          {report && <InventoryTotals report={report} />}
          <EventSummary
            event={event}
            time={review.time}
            count={count}
            more={[
              {
                label: t('event.total'),
                value: formatLevels(t, totals),
                wide: true,
              },
            ]}
          />
        </Column>
      }
    />
  );
}
