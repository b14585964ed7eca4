import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import KeepAwake from '../../device/KeepAwake';
import { useKeyboardOpen } from '../../device/keyboard';
import ScannerInput from '../../device/ScannerInput';
import { useSettings } from '../../store';
import { showError } from '../../utils/toast';
import CameraPanel from './CameraPanel';
import HardwarePanel from './HardwarePanel';

const resize = largeViewfinder =>
  useSettings.getState().choose({ largeViewfinder }).catch(showError);

/**
 * The camera and the hardware scanner together. Reads go to `onRead`, except
 * that an `onFrame` gets the camera's whole pictures. `behindDialog` frees the focus.
 */
export default function Scanner({
  caption,
  fallback,
  behindDialog,
  keepAwake,
  onRead,
  onFrame,
}) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const keyboardOpen = useKeyboardOpen();
  const usesCamera = useSettings(settings => settings.scanMode === 'camera');
  const large = useSettings(settings => settings.largeViewfinder);

  return (
    <>
      {/* A small phone has room for the keyboard or the viewfinder, not both. */}
      {usesCamera && !keyboardOpen && (
        <CameraPanel
          active={focused}
          large={large}
          caption={caption}
          fallback={fallback}
          onResize={resize}
          onRead={onRead}
          onFrame={onFrame}
        />
      )}
      {!usesCamera && (
        <HardwarePanel title={t('scanner.hardwareReady')} caption={caption} />
      )}
      {focused && !behindDialog && <ScannerInput onRead={onRead} />}
      {focused && keepAwake && <KeepAwake />}
    </>
  );
}
