import { useTranslation } from 'react-i18next';
import { Search } from '../../theme/icons';
import EmptyState from './EmptyState';

export default function NoMatches({ text }) {
  const { t } = useTranslation();
  return <EmptyState icon={Search} title={t('common.noMatches')} text={text} />;
}
