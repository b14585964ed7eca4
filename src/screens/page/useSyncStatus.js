import { useTranslation } from 'react-i18next';
import { useEvents, useSync } from '../../store';
import { CircleX, CloudCheck, CloudOff, CloudUpload } from '../../theme/icons';

/** `{ icon, label }`: whether this phone's work has reached the server. */
export default function useSyncStatus() {
  const { t } = useTranslation();
  const online = useSync(sync => sync.online);
  const pending = useEvents(events => events.pendingCount);
  const failed = useEvents(events => events.failedCount);
  if (!online) {
    return {
      icon: CloudOff,
      label:
        pending > 0
          ? t('sync.offlinePending', { count: pending })
          : t('sync.offline'),
    };
  }
  if (pending > 0) {
    return { icon: CloudUpload, label: t('sync.sending', { count: pending }) };
  }
  return failed > 0
    ? { icon: CircleX, label: t('sync.rejected', { count: failed }) }
    : { icon: CloudCheck, label: t('sync.upToDate') };
}
