import { useTranslation } from 'react-i18next';
import { MAX_DOC_NUMBER_LENGTH } from '../../../core/index.js';
import Field from '../../components/forms/Field';
import { ClipboardList } from '../../theme/icons';

export default function OrderNumber({ event, error, onChange }) {
  const { t } = useTranslation();
  return (
    <Field
      label={t('preparation.orderNumber')}
      icon={ClipboardList}
      autoCapitalize="characters"
      maxLength={MAX_DOC_NUMBER_LENGTH}
      value={event.orderNumber ?? ''}
      error={error}
      onChangeText={orderNumber => onChange({ orderNumber })}
    />
  );
}
