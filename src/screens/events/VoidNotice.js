import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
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
