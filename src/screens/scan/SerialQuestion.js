import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RadioGroup from '../../components/forms/RadioGroup';
import Question from '../page/Question';

/** The serial and what follows it, as they are printed under the barcode. */
const printed = ({ ais }) =>
  ais
    .slice(ais.findIndex(([ai]) => ai === '21'))
    .map(([ai, value]) => `(${ai})\u00a0${value}`)
    .join('  ');

/** Asks where a serial ends, after a scan that may have lost its separator. */
export default function SerialQuestion({ readings, onAnswer, ...question }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState();
  return (
    <Question
      title={t('serialQuestion.title')}
      text={t('serialQuestion.text')}
      confirm={{
        label: t('serialQuestion.take'),
        disabled: chosen === undefined,
        onPress: () => onAnswer(readings[chosen]),
      }}
      {...question}
    >
      <RadioGroup
        label={t('serialQuestion.title')}
        options={readings.map((reading, value) => ({
          value,
          label: printed(reading),
        }))}
        value={chosen}
        onChange={setChosen}
      />
    </Question>
  );
}
