import { useCallback, useEffect, useState } from 'react';
import { closeWebcam, openWebcam } from './browser/webcam.js';
import { watchForeground } from './foreground';

// A page learns the answer by opening the camera. Any other failure, such as a
// computer that has none, is for the Camera component to report.
const ask = () =>
  openWebcam().then(
    stream => {
      closeWebcam(stream);
      return 'granted';
    },
    error => (error.name === 'NotAllowedError' ? 'denied' : 'granted'),
  );

export function useCameraPermission() {
  const [status, setStatus] = useState('checking');
  const check = useCallback(() => ask().then(setStatus), []);

  useEffect(() => {
    if (status === 'checking') {
      check();
    }
    if (status === 'denied') {
      return watchForeground(isActive => isActive && check());
    }
  }, [status, check]);

  // A page cannot open the browser's settings, so it asks again.
  return { status, openSettings: check };
}
