import { useTranslation } from 'react-i18next';
import Awaiting from '../../components/feedback/Awaiting';
import Column from '../../components/layout/Column';
import List from '../../components/layout/List';
import DeliveryNotices from './DeliveryNotices';
import { deliverySections } from './sections';
import useComparison from './useComparison';

/** On Scan: each product expected against received, then the labels still to scan. */
export default function Outstanding() {
  const { t } = useTranslation();
  const query = useComparison();
  const comparison = query.data;
  if (!comparison) {
    return <Awaiting queries={[query]} />;
  }
  const { lines, missing } = deliverySections(
    t,
    comparison,
    t('delivery.toScan', { count: comparison.missing.length }),
  );
  return (
    <List
      sections={[lines, missing]}
      ListHeaderComponent={
        <Column gap="sm">
          <DeliveryNotices scanning comparison={comparison} />
        </Column>
      }
    />
  );
}
