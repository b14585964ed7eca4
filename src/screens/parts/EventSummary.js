import { useTranslation } from 'react-i18next';
import { labelOf, OPERATIONS } from '../../../core/index.js';
import Card from '../../components/Card';
import EventHeading from '../../components/EventHeading';
import Facts from '../../components/Facts';
import { useReference } from '../../store';
import { formatDateTime, formatNumber, formatReason } from '../../utils/format';

/** An event's summary card, with all its fields. `more` are further facts. */
export default function EventSummary({ event, time, count, more = [] }) {
  const { t } = useTranslation();
  const { op, counterpartGln, parentKey } = event;
  const { counterpart } = OPERATIONS[op];
  const counterpartName = useReference(
    ({ locations }) =>
      locations.find(({ gln }) => gln === counterpartGln)?.name,
  );
  const listName = useReference(
    ({ pickLists }) =>
      pickLists.find(({ id }) => id === event.pickListId)?.name,
  );
  return (
    <Card>
      <EventHeading op={op} status={event.status} />
      <Facts
        facts={[
          { label: t('event.docNumber'), value: event.docNumber, wide: true },
          { label: t('event.time'), value: formatDateTime(t, time) },
          {
            label: t('event.codes'),
            value: event.allChildren
              ? t('event.allContents')
              : formatNumber(t, count),
          },
          counterpart && {
            label: t(`counterpart.${counterpart}`),
            value: counterpartName ?? counterpartGln,
            wide: true,
          },
          {
            label: t('event.parent'),
            value: parentKey && labelOf(parentKey),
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
