import { useTranslation } from 'react-i18next';
import Notice from '../../components/feedback/Notice';

/** What was scanned and counts for no line of the picking list. */
export default function OffList({ picking: { unlisted, unknown } }) {
  const { t } = useTranslation();
  const lines = [
    unlisted > 0 && t('picking.unlisted', { count: unlisted }),
    unknown > 0 && t('picking.unknown', { count: unknown }),
  ].filter(Boolean);
  return lines.length > 0 ? (
    <Notice tone="warning" title={lines.join('\n')} />
  ) : null;
}
