import { useTranslation } from 'react-i18next';
import { useDraft } from '../../store';
import { notAddedText } from '../../utils/scanMessages';
import NewsStrip from './NewsStrip';
import NotAddedScan from './NotAddedScan';

/** The scans that made no row, since a toast is easily missed. */
export default function NotAdded({ onOpen }) {
  const { t } = useTranslation();
  const verdicts = useDraft(draft => draft.notAdded);
  return verdicts.length > 0 ? (
    <NewsStrip
      tone="danger"
      title={t('scan.notAdded', { count: verdicts.length })}
      text={notAddedText(t, verdicts[0])}
      onOpen={onOpen}
    >
      {verdicts.map(verdict => (
        <NotAddedScan key={verdict.key ?? verdict.text} verdict={verdict} />
      ))}
    </NewsStrip>
  ) : null;
}
