import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ScannerInput from '../../device/ScannerInput';
import { buzz } from '../../store';
import { showToast } from '../../utils/toast';

/**
 * Takes a hardware scan where none is expected, and by default refuses it.
 * Otherwise it would vanish, and its closing Enter would press a button.
 */
export default function ScanCatcher({ refusal, onRead }) {
  const { t } = useTranslation();
  const focused = useIsFocused();

  function refuse() {
    buzz('refused');
    showToast('danger', refusal ?? t('scanner.notHere'));
  }

  return focused ? <ScannerInput onRead={onRead ?? refuse} /> : null;
}
