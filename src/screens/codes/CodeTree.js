import { useTranslation } from 'react-i18next';
import { labelOf } from '../../../core/index.js';
import Facts from '../../components/display/Facts';
import Awaiting from '../../components/feedback/Awaiting';
import EmptyBody from '../../components/feedback/EmptyBody';
import List from '../../components/layout/List';
import { useReference } from '../../store';
import { stateOf } from '../../theme/glyphs';
import { ChevronDown, ChevronUp, Search } from '../../theme/icons';
import { formatDateTime } from '../../utils/format';
import Unit from './Unit';
import { unitSection } from './unitSection';
import useBranches from './useBranches';
import useCodeLinks from './useCodeLinks';
import usePlaceName from './usePlaceName';
import useStockRow from './useStockRow';

/** A code as stock knows it, with the containers above it and the tree below it. */
export default function CodeTree({ code }) {
  const { t } = useTranslation();
  const { toDetail } = useCodeLinks();
  const query = useStockRow(code);
  const [branches, toggle] = useBranches(code);
  const row = query.data;
  const delivery = useReference(({ deliveries }) =>
    deliveries.find(({ id }) => id === row?.deliveryId),
  );
  const sender = usePlaceName(delivery?.sourceGln);

  if (row === null) {
    return (
      <EmptyBody
        icon={Search}
        title={t('lookup.unknown')}
        text={t('lookup.unknownHelp', { code: labelOf(code) })}
      />
    );
  }
  if (!row || !branches.data) {
    return <Awaiting queries={[query, branches]} />;
  }

  const toggleLink = ({ key, childCount, isOpen }) =>
    childCount > 0
      ? {
          icon: isOpen ? ChevronUp : ChevronDown,
          'aria-expanded': isOpen,
          onPress: () => toggle(key),
        }
      : undefined;
  const relative = linkOf => other => ({
    link: linkOf(other),
    knownState: stateOf(row),
  });
  const facts = [
    { label: t('lookup.gtin'), value: row.gtin },
    { label: t('lookup.lastEvent'), value: formatDateTime(t, row.updatedAt) },
    { label: t('lookup.sender'), value: sender },
    { label: t('event.docNumber'), value: delivery?.docNumber },
  ];
  const nearestFirst = [...row.above].reverse();

  return (
    <List
      ListHeaderComponent={<Unit code={row} footer={<Facts facts={facts} />} />}
      sections={[
        unitSection(
          'above',
          t('lookup.above'),
          nearestFirst,
          relative(toDetail),
        ),
        unitSection(
          'below',
          t('lookup.below'),
          branches.data,
          relative(toggleLink),
        ),
      ]}
    />
  );
}
