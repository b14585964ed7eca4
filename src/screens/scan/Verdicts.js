import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDraft } from '../../store';
import { reasonText, subjectText, troubleText } from '../../utils/scanMessages';
import { hideRefusal, showToast } from '../../utils/toast';
import Flash from './Flash';

const TONES = {
  accept: 'success',
  warn: 'warning',
  skip: 'warning',
  confirm: 'warning',
  refuse: 'danger',
};

function tell(t, verdict) {
  const { outcome } = verdict;
  if (outcome === 'accept') {
    hideRefusal();
    AccessibilityInfo.announceForAccessibility(t('scan.accepted'));
  } else if (outcome === 'hint') {
    AccessibilityInfo.announceForAccessibility(reasonText(t, verdict));
  } else if (outcome !== 'confirm') {
    const title =
      outcome === 'warn' ? troubleText(t, verdict) : reasonText(t, verdict);
    showToast(TONES[outcome], title, { text: subjectText(verdict) });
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
          const tone = TONES[feedback.outcome];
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
