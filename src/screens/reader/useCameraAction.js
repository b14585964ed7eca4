import { useTranslation } from 'react-i18next';
import { useSettings } from '../../store';
import { Camera, CameraOff } from '../../theme/icons';
import { showError } from '../../utils/toast';

/** The header's button that turns the camera off and on. */
export default function useCameraAction() {
  const { t } = useTranslation();
  const usesCamera = useSettings(settings => settings.scanMode === 'camera');
  return {
    icon: usesCamera ? CameraOff : Camera,
    label: usesCamera ? t('scanner.cameraOff') : t('scanner.cameraOn'),
    onPress: () =>
      useSettings
        .getState()
        .choose({ scanMode: usesCamera ? 'scanner' : 'camera' })
        .catch(showError),
  };
}
