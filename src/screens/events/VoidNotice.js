import { useTranslation } from 'react-i18next';
import Text from '../../components/display/Text';
import Notice from '../../components/feedback/Notice';
import { formatDateTime } from '../../utils/format';

/** Who voided an event, when and why. */
export default function VoidNotice({ by, reason, at }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="danger"
      title={t('event.voidedBy', { by, time: formatDateTime(t, at) })}
      text={reason}
    >
      <Text variant="label" color="textMuted">
        {t('event.voidedHelp')}
      </Text>
    </Notice>
  );
}
