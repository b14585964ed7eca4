import { useTranslation } from 'react-i18next';
import Notice from './Notice';

export default function InventoryTotals({
  report: { expected, missingCount, extraCount },
}) {
  const { t } = useTranslation();
  const agrees = missingCount + extraCount === 0;
  return (
    <Notice
      tone={agrees ? 'success' : 'warning'}
      title={agrees ? t('report.agrees') : t('report.differs')}
      text={t('report.totals', { expected, missingCount, extraCount })}
    />
  );
}
