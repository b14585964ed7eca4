import { useTranslation } from 'react-i18next';
import { OPERATIONS } from '../../../core/index.js';
import ChoiceOrText from '../../components/ChoiceOrText';
import { useReference } from '../../store';
import { MapPin } from '../../theme/icons';

export default function Counterpart({ event, error, onChange }) {
  const { t } = useTranslation();
  const locations = useReference(reference => reference.locations);
  return (
    <ChoiceOrText
      label={t(`counterpart.${OPERATIONS[event.op].counterpart}`)}
      placeholder={t('counterpart.choose')}
      items={locations
        .filter(({ gln }) => gln !== event.siteGln)
        .map(({ gln, name }) => ({ value: gln, label: name }))}
      otherLabel={t('counterpart.other')}
      field={{
        label: t('counterpart.gln'),
        hint: t('counterpart.glnHint'),
        icon: MapPin,
        inputMode: 'numeric',
      }}
      value={event.counterpartGln}
      error={error}
      onChange={text => onChange({ counterpartGln: text.replace(/\s/g, '') })}
    />
  );
}
