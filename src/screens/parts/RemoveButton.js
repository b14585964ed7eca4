import { useTranslation } from 'react-i18next';
import { labelOf } from '../../../core/index.js';
import IconButton from '../../components/IconButton';
import { Trash2 } from '../../components/icons';
import { useDraft } from '../../store';
import { showError, showToast } from '../../utils/toast';

export function removeWithUndo(t, key) {
  const { remove, undoRemove } = useDraft.getState();
  const action = {
    label: t('common.undo'),
    onPress: () => undoRemove().catch(showError),
  };
  remove(key).then(
    () => showToast('info', t('scan.removed'), { text: labelOf(key), action }),
    showError,
  );
}

/** Takes the code with this key out of the open draft. */
export default function RemoveButton({ code }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Trash2}
      color="textMuted"
      label={t('common.removeNamed', { name: labelOf(code) })}
      onPress={() => removeWithUndo(t, code)}
    />
  );
}
