import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';
import { CircleX } from './icons';

export default function LoadFailure({ text, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleX}
      tone="danger"
      title={t('common.loadFailed')}
      text={text ?? t('common.loadFailedHelp')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
