import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';

/** How a receipt stands against its delivery. While `scanning`, nothing is missing yet. */
export default function DeliveryNotices({ comparison, scanning }) {
  const { t } = useTranslation();
  const { missing, unannounced, isOpen } = comparison;
  return (
    <>
      {!isOpen && (
        <Notice
          tone="warning"
          title={t('delivery.closed')}
          text={t('delivery.closedHelp')}
        />
      )}
      {isOpen && missing.length === 0 && (
        <Notice tone="success" title={t('delivery.complete')} />
      )}
      {!scanning && missing.length > 0 && (
        <Notice
          tone="warning"
          title={t('delivery.missingCount', { count: missing.length })}
          text={t('delivery.missingHelp')}
        />
      )}
      {unannounced.length > 0 && (
        <Notice
          tone="warning"
          title={t('delivery.unannouncedCount', { count: unannounced.length })}
        />
      )}
    </>
  );
}
