import { useTranslation } from 'react-i18next';
import Notice from '../../components/feedback/Notice';
import { useSession } from '../../store';

/** Why the operator was signed out, if it was not their choice. */
export default function SessionNotice() {
  const { t } = useTranslation();
  const notice = useSession(session => session.notice);
  return notice ? (
    <Notice
      tone="warning"
      title={t([`error.${notice}`, 'error.session_expired'])}
      text={t('signIn.eventsKept')}
    />
  ) : null;
}
