import { useTranslation } from 'react-i18next';
import { labelOf } from '../../../core/index.js';
import { useDraft } from '../../store';
import { showError, showToast } from '../../utils/toast';

/** Gives the action that takes a code out of the open draft, and offers Undo. */
export default function useRemoveCode(key) {
  const { t } = useTranslation();
  const { remove, undoRemove } = useDraft.getState();
  const action = {
    label: t('common.undo'),
    onPress: () => undoRemove().catch(showError),
  };
  return () =>
    remove(key).then(
      () =>
        showToast('info', t('scan.removed'), { text: labelOf(key), action }),
      showError,
    );
}
