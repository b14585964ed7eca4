import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import Notice from '../../components/feedback/Notice';
import Unit from '../codes/Unit';
import Question from '../page/Question';
import useReadingText from './useReadingText';

/** Asks which label a barcode with no key is on: that of one of `keys`, or the next. */
export default function LabelQuestion({
  reading,
  keys,
  onAnswer,
  ...question
}) {
  const { t } = useTranslation();
  const addTo = key => ({
    label: t('prompt.label.yes'),
    onPress: () => onAnswer(key),
  });
  const hasChoice = keys.length > 1;
  return (
    <Question
      title={t('prompt.label.title')}
      confirm={hasChoice ? undefined : addTo(keys[0])}
      other={{ label: t('prompt.label.next'), onPress: () => onAnswer('next') }}
      {...question}
    >
      <Notice title={useReadingText(reading)} text={t('prompt.label.text')} />
      {keys.map(key => (
        <Unit
          key={key}
          code={{ key }}
          footer={hasChoice && <Button {...addTo(key)} />}
        />
      ))}
    </Question>
  );
}
