import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useDraft } from '../../store';
import useAction from '../hooks/useAction';

/** While a failed event is edited: the server's words, and a way to drop the codes it named. */
export default function Rejection() {
  const { t } = useTranslation();
  const event = useDraft(draft => draft.event);
  const rows = useDraft(draft => draft.rows);
  const named = new Set(event?.errorKeys);
  const keys = rows.map(row => row.key).filter(key => named.has(key));
  const [removeAll, busy] = useAction(() =>
    Promise.all(keys.map(useDraft.getState().remove)),
  );
  return (
    <Notice tone="danger" title={t('event.rejected')} text={event?.error}>
      {keys.length > 0 && (
        <Button
          kind="danger"
          label={t('scan.removeRejected', { count: keys.length })}
          busy={busy}
          onPress={removeAll}
        />
      )}
    </Notice>
  );
}
