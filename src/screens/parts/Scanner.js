import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CameraPanel from '../../components/CameraPanel';
import HardwarePanel from '../../components/HardwarePanel';
import { useKeyboardOpen } from '../../device/keyboard';
import ScannerInput from '../../device/ScannerInput';
import { useSettings } from '../../store';

/** The camera or the hardware scanner, whichever is chosen. `behindDialog` frees the focus. */
export default function Scanner({ caption, fallback, behindDialog, onRead }) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const keyboardOpen = useKeyboardOpen();
  const mode = useSettings(settings => settings.scanMode);

  if (mode === 'scanner') {
    return (
      <HardwarePanel title={t('scanner.hardwareReady')} caption={caption}>
        {focused && !behindDialog && <ScannerInput onRead={onRead} />}
      </HardwarePanel>
    );
  }
  // A small phone has room for the keyboard or the viewfinder, not both.
  return keyboardOpen ? null : (
    <CameraPanel
      active={focused}
      caption={caption}
      fallback={fallback}
      onRead={onRead}
    />
  );
}
