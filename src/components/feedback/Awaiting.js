import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CircleX } from '../../theme/icons';
import { noteShownError } from '../../utils/shownErrors';
import EmptyBody from './EmptyBody';
import Loading from './Loading';

/** Stands in for queries that have no data yet, or have failed. */
export default function Awaiting({ queries }) {
  const { t } = useTranslation();
  const failed = queries.filter(query => query.error);
  const error = failed[0]?.error;
  useEffect(() => {
    if (error) {
      noteShownError(error);
    }
  }, [error]);
  return error ? (
    <EmptyBody
      icon={CircleX}
      tone="danger"
      title={t('common.loadFailed')}
      text={t('common.loadFailedHelp')}
      action={{
        label: t('common.tryAgain'),
        onPress: () => failed.forEach(query => query.retry()),
      }}
    />
  ) : (
    <Loading />
  );
}
