import { useTranslation } from 'react-i18next';
import { labelOf } from '../../../core/index.js';
import IconButton from '../../components/buttons/IconButton';
import { Trash2 } from '../../theme/icons';
import useRemoveCode from './useRemoveCode';

/** Takes the code with this key out of the open draft. */
export default function RemoveButton({ code }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Trash2}
      color="textMuted"
      label={t('common.removeNamed', { name: labelOf(code) })}
      onPress={useRemoveCode(code)}
    />
  );
}
