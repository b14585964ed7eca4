import { useTranslation } from 'react-i18next';
import Text from '../../components/display/Text';
import Notice from '../../components/feedback/Notice';
import { rejectionMessage } from '../../utils/errorMessage';

/** Why an event failed and what to do, in the operator's language, then in the server's own words. */
export default function RejectionNotice({ event, children }) {
  const { t } = useTranslation();
  return (
    <Notice tone="danger" {...rejectionMessage(t, event)}>
      {children}
      <Text variant="label" color="textMuted">
        {event.error}
      </Text>
    </Notice>
  );
}
