import { useTranslation } from 'react-i18next';
import { rejectionMessage } from '../utils/errorMessage';
import Notice from './Notice';
import Text from './Text';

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
