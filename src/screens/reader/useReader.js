import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createSight } from '../../../core/index.js';
import { buzz, useSettings } from '../../store';
import { reasonText, subjectText } from '../../utils/scanMessages';
import { showToast } from '../../utils/toast';

/**
 * Gives an `onRead` for labels outside an event, which says whether the label was used.
 * `onLabel(reading, read)` gets each valid one, and returns a reason if it is of no use.
 */
export default function useReader(onLabel) {
  const { t } = useTranslation();
  const [isPresented] = useState(createSight);

  return ({ text, format, source = 'camera' }, picture = []) => {
    const reading = useSettings.getState().read({ text, format, source });
    if (source === 'camera' && !isPresented(text, Date.now())) {
      return false;
    }
    const reason = reading.ok
      ? onLabel(reading, { text, format, source })
      : reading.reason;
    // A label's other barcodes are no fault of the operator's.
    if (reason && picture.length > 1) {
      return false;
    }
    buzz(reason ? 'refused' : 'accepted');
    if (reason) {
      showToast(
        reading.ok ? 'info' : 'danger',
        reasonText(t, { ...reading, reason }),
        { text: subjectText({ text }) },
      );
    }
    return !reason;
  };
}
