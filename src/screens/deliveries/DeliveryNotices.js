import { useTranslation } from 'react-i18next';
import Notice from '../../components/feedback/Notice';

/** How a receipt stands against its delivery. While `scanning`, nothing is missing yet. */
export default function DeliveryNotices({ comparison, scanning }) {
  const { t } = useTranslation();
  const { missing, unannounced, passedOver, isOpen } = comparison;
  return (
    <>
      {!isOpen && (
        <Notice
          tone="warning"
          title={t('delivery.closed')}
          text={t('delivery.closedHelp')}
        />
      )}
      {isOpen && missing.length + passedOver.length === 0 && (
        <Notice tone="success" title={t('delivery.complete')} />
      )}
      {!scanning && missing.length > 0 && (
        <Notice
          tone="warning"
          title={t('delivery.missingCount', { count: missing.length })}
          text={t('delivery.missingHelp')}
        />
      )}
      {passedOver.length > 0 && (
        <Notice
          tone="warning"
          title={t('delivery.passedOver', { count: passedOver.length })}
          text={t('delivery.passedOverHelp')}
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
