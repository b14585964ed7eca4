import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Flash from '../../components/Flash';
import { useDraft, useReference } from '../../store';
import {
  reasonText,
  subjectText,
  warningTexts,
} from '../../utils/scanMessages';
import { showToast } from '../../utils/toast';

const FLASH_TONES = {
  accept: 'success',
  warn: 'warning',
  confirm: 'warning',
  refuse: 'danger',
};

function tell(t, verdict) {
  const { outcome, gtin } = verdict;
  const text = subjectText(verdict);
  if (outcome === 'accept') {
    AccessibilityInfo.announceForAccessibility(t('scan.accepted'));
  } else if (outcome === 'warn') {
    showToast('warning', warningTexts(t, verdict).join('. '), { text });
  } else if (outcome === 'refuse') {
    showToast('danger', reasonText(t, verdict), { text });
  } else if (outcome === 'hint') {
    const product = useReference.getState().productsByGtin.get(gtin);
    showToast('info', reasonText(t, verdict), {
      text: gtin && (product?.name ?? t('code.gtinIs', { gtin })),
    });
  }
}

/** Signals each new verdict, and opens Review for a picking list that completes. */
export default function Verdicts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [signal, setSignal] = useState(null);

  // A subscription hears every verdict once, and none from before an unlock.
  useEffect(
    () =>
      useDraft.subscribe(({ feedback, completedBy }, last) => {
        if (feedback && feedback !== last.feedback) {
          const tone = FLASH_TONES[feedback.outcome];
          setSignal(tone ? { tone } : null);
          tell(t, feedback);
        }
        if (
          completedBy &&
          completedBy !== last.completedBy &&
          navigation.isFocused()
        ) {
          navigation.navigate('Review');
        }
      }),
    [t, navigation],
  );

  return <Flash signal={signal} />;
}
