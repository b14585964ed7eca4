import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import Notice from '../../components/feedback/Notice';
import { useDraft } from '../../store';
import RejectionNotice from '../events/RejectionNotice';
import useAction from '../page/useAction';

/** While a failed event is edited: why it failed, and a way to drop the codes it named. */
export default function Rejection() {
  const { t } = useTranslation();
  const event = useDraft(draft => draft.event);
  const rows = useDraft(draft => draft.rows);
  const named = new Set(event?.errorKeys);
  const keys = rows.map(row => row.key).filter(key => named.has(key));
  // The server may name no row at all, but a parent or a code inside one.
  const [namedRows] = useState(keys.length > 0);
  const [removeAll, busy] = useAction(() =>
    Promise.all(keys.map(useDraft.getState().remove)),
  );
  if (namedRows && keys.length === 0 && !named.has(event?.parentKey)) {
    return (
      <Notice
        tone="success"
        title={t('scan.rejectedGone')}
        text={t('scan.rejectedGoneHelp')}
      />
    );
  }
  return (
    event && (
      <RejectionNotice event={event}>
        {keys.length > 0 && (
          <Button
            kind="danger"
            label={t('scan.removeRejected', { count: keys.length })}
            busy={busy}
            onPress={removeAll}
          />
        )}
      </RejectionNotice>
    )
  );
}
