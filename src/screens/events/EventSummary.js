import { useTranslation } from 'react-i18next';
import { labelOf, OPERATIONS } from '../../../core/index.js';
import Facts from '../../components/display/Facts';
import Card from '../../components/layout/Card';
import { useReference } from '../../store';
import { formatReason } from '../../utils/format';
import usePlaceName from '../codes/usePlaceName';
import useProductName from '../codes/useProductName';
import { eventFacts } from './eventFacts';
import EventHeading from './EventHeading';

/** An event's summary card, with all its fields. `more` are further facts. */
export default function EventSummary({ event, parentLink, more = [] }) {
  const { t } = useTranslation();
  const { op, counterpartGln, parentKey } = event;
  const { counterpart } = OPERATIONS[op];
  const counterpartName = usePlaceName(counterpartGln);
  const countedProduct = useProductName(event.countGtin);
  const listName = useReference(
    ({ pickLists }) =>
      pickLists.find(({ id }) => id === event.pickListId)?.name,
  );
  return (
    <Card>
      <EventHeading op={op} status={event.status} voided={event.voided} />
      <Facts
        facts={[
          ...eventFacts(t, event),
          counterpart && {
            label: t(`counterpart.${counterpart}`),
            value: counterpartName,
            wide: true,
          },
          {
            label: t('event.parent'),
            value: parentKey && labelOf(parentKey),
            onPress: parentLink?.onPress,
            wide: true,
          },
          {
            label: t('preparation.orderNumber'),
            value: event.orderNumber,
            wide: true,
          },
          {
            label: t('count.label'),
            value: event.countName?.trim(),
            wide: true,
          },
          {
            label: t('count.covers'),
            value: countedProduct ?? event.countGtin,
            wide: true,
          },
          { label: t('event.pickList'), value: listName, wide: true },
          {
            label: t('event.reason'),
            value: formatReason(t, event),
            wide: true,
          },
          ...more,
        ].filter(Boolean)}
      />
    </Card>
  );
}
