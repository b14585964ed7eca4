import { useTranslation } from 'react-i18next';
import Notice from '../../components/feedback/Notice';
import { notAddedText, subjectText } from '../../utils/scanMessages';

export default function NotAddedScan({ verdict }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      title={subjectText(verdict)}
      text={notAddedText(t, verdict)}
    />
  );
}
