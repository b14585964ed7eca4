import { useTranslation } from 'react-i18next';
import { useSettings } from '../../store';
import { Camera, ScanBarcode } from '../../theme/icons';
import { showError } from '../../utils/toast';

/** The header's button between the camera and a hardware scanner. */
export default function useScanModeAction() {
  const { t } = useTranslation();
  const usesCamera = useSettings(settings => settings.scanMode === 'camera');
  return {
    icon: usesCamera ? ScanBarcode : Camera,
    label: usesCamera ? t('scanner.useHardware') : t('scanner.useCamera'),
    onPress: () =>
      useSettings
        .getState()
        .choose({ scanMode: usesCamera ? 'scanner' : 'camera' })
        .catch(showError),
  };
}
