import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import { useDeliveries, useDraft } from '../../store';
import useAction from '../page/useAction';
import useQuery from '../page/useQuery';
import MissingQuestion from './MissingQuestion';

/** For a scanned container that arrived with less than was announced in it. */
export default function DeclareMissing({ container }) {
  const { t } = useTranslation();
  const { key } = container;
  const [asking, setAsking] = useState(false);
  const { data: announced } = useQuery(
    useCallback(() => useDeliveries.getState().announcedInside(key), [key]),
    container,
  );
  const [declare, busy] = useAction(keys => {
    setAsking(false);
    return useDraft.getState().declareEmpty(key, keys);
  });
  if (!announced) {
    return null;
  }
  return (
    <>
      <Button
        kind="outline"
        label={t('delivery.partMissing')}
        busy={busy}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <MissingQuestion
          announced={announced}
          onConfirm={declare}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
