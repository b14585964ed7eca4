import { useTranslation } from 'react-i18next';
import { useDraft } from '../../store';
import { reasonText } from '../../utils/scanMessages';
import StatusStrip from './StatusStrip';
import useReadingText from './useReadingText';

/** A barcode that waits for the rest of its label, and what to scan next. */
export default function Waiting() {
  const { t } = useTranslation();
  const reading = useDraft(draft => draft.waiting?.reading);
  const reason = useDraft(draft => draft.waiting?.reason);
  const title = useReadingText(reading);
  return reason ? (
    <StatusStrip tone="info" title={title} text={reasonText(t, { reason })} />
  ) : null;
}
