import { useTranslation } from 'react-i18next';
import { OPERATIONS } from '../../../core/index.js';
import Notice from '../../components/feedback/Notice';
import Column from '../../components/layout/Column';
import List from '../../components/layout/List';
import ListItem from '../../components/layout/ListItem';
import { useDraft, useReference } from '../../store';
import { formatLevels } from '../../utils/format';
import ProductTotal from '../codes/ProductTotal';
import { unitSection } from '../codes/unitSection';
import useCodeLinks from '../codes/useCodeLinks';
import InventoryTotals from '../counts/InventoryTotals';
import { reportSections } from '../counts/reportSections';
import DeliveryNotices from '../deliveries/DeliveryNotices';
import { deliveryReviewSections } from '../deliveries/sections';
import useComparison from '../deliveries/useComparison';
import EventSummary from '../events/EventSummary';
import OffList from '../picking/OffList';
import { pickSection } from '../picking/pickSection';
import NotAddedScan from '../scan/NotAddedScan';
import RemoveButton from '../scan/RemoveButton';
import useListChanges from '../scan/useListChanges';
import DeclareEmpty from './DeclareEmpty';
import DeclareMissing from './DeclareMissing';

/** What Confirm would save, with whatever needs attention first. */
export default function ReviewList({ event, review }) {
  const { t } = useTranslation();
  const { problems, warnings, containers, products, report } = review;
  const offersEmpty = containers.some(row => row.mayBeEmpty);
  const notAdded = useDraft(draft => draft.notAdded);
  const listChanges = useListChanges();
  const codeCount = useDraft(draft => draft.rows.length);
  const totals = useDraft(draft => draft.totals);
  const parent = useDraft(draft => draft.parent);
  const picking = useDraft(draft => draft.picking);
  const productsByGtin = useReference(reference => reference.productsByGtin);
  const { data: comparison } = useComparison();
  const { toContents, toDetail } = useCodeLinks();

  const removable = row => ({
    link: toContents(row),
    children: row.key !== event.parentKey && <RemoveButton code={row.key} />,
  });
  const sections = [
    unitSection('problems', t('review.problems'), problems, removable),
    unitSection('warnings', t('review.warnings'), warnings, removable),
    {
      key: 'notAdded',
      title: t('scan.notAdded', { count: notAdded.length }),
      data: notAdded,
      keyExtractor: verdict => verdict.key ?? verdict.text,
      renderItem: ({ item }) => (
        <ListItem>
          <NotAddedScan verdict={item} />
        </ListItem>
      ),
    },
    ...reportSections(t, report, toDetail),
    ...deliveryReviewSections(t, comparison),
    pickSection(picking, t('event.pickList')),
    unitSection(
      'containers',
      offersEmpty ? t('review.goesWith') : t('code.containers'),
      containers,
      row => ({
        link: toContents(row),
        footer: row.mayBeEmpty ? (
          <DeclareEmpty container={row} />
        ) : (
          comparison && <DeclareMissing container={row} />
        ),
      }),
    ),
    {
      key: 'products',
      title: t('review.byProduct'),
      data: products,
      keyExtractor: product => product.gtin,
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
          {OPERATIONS[event.op].isFinal && (
            <Notice
              tone="warning"
              title={t('review.final')}
              text={containers.length > 0 && t('review.finalContents')}
            />
          )}
          {listChanges.length > 0 && (
            <Notice
              tone="warning"
              title={t('listChange.title')}
              text={listChanges.join('\n')}
            />
          )}
          {comparison && <DeliveryNotices comparison={comparison} />}
          {picking?.short && (
            <Notice tone="warning" title={t('review.short')} />
          )}
          {picking && <OffList picking={picking} />}
          {report && <InventoryTotals report={report} />}
          <EventSummary
            event={{ ...event, listedAt: review.time, codeCount }}
            parentLink={parent && toContents(parent)}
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
