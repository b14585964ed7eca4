import { useCallback, useEffect, useState } from 'react';
import { closeWebcam, openWebcam } from './browser/webcam.js';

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

// A browser's setting is changed beside the page, which never leaves the foreground.
function watchPermission(listener) {
  const permission = navigator.permissions.query({ name: 'camera' });
  const listen = onchange =>
    permission.then(status => Object.assign(status, { onchange }));
  listen(listener);
  return () => {
    listen(null);
  };
}

export function useCameraPermission() {
  const [status, setStatus] = useState('checking');
  const check = useCallback(() => ask().then(setStatus), []);

  useEffect(() => {
    if (status === 'checking') {
      check();
    }
    if (status === 'denied') {
      return watchPermission(check);
    }
  }, [status, check]);

  // A page cannot open the browser's settings, so it asks again.
  return { status, openSettings: check };
}
