import { useTranslation } from 'react-i18next';
import Text from '../../components/display/Text';
import Notice from '../../components/feedback/Notice';
import { formatDateTime } from '../../utils/format';

export default function InventoryTotals({ report }) {
  const { expected, missing, missingCount, extraCount, eventCount, stockAt } =
    report;
  const { t } = useTranslation();
  const agrees = missingCount + extraCount === 0;
  const notes = [
    eventCount > 1 && t('report.events', { events: eventCount }),
    stockAt && t('report.stockAt', { time: formatDateTime(t, stockAt) }),
    missing.length < missingCount && t('report.continued'),
    t('report.ownScans'),
  ];
  return (
    <Notice
      tone={agrees ? 'success' : 'warning'}
      title={agrees ? t('report.agrees') : t('report.differs')}
      text={t('report.totals', { expected, missingCount, extraCount })}
    >
      <Text variant="label" color="textMuted">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </Notice>
  );
}
