import { useTranslation } from 'react-i18next';
import { MAX_REASON_LENGTH, OPERATIONS } from '../../../core/index.js';
import ChoiceOrText from './ChoiceOrText';

export default function Reason({ event, error, onChange }) {
  const { t } = useTranslation();
  return (
    <ChoiceOrText
      label={t('event.reason')}
      placeholder={t('cause.none')}
      items={[
        { value: '', label: t('cause.none') },
        ...OPERATIONS[event.op].reasons.map(value => ({
          value,
          label: t(`cause.${value}`),
        })),
      ]}
      otherLabel={t('cause.other')}
      field={{
        label: t('preparation.describeReason'),
        autoCapitalize: 'sentences',
        autoCorrect: true,
        maxLength: MAX_REASON_LENGTH,
      }}
      value={event.reason}
      error={error}
      onChange={reason => onChange({ reason })}
    />
  );
}
