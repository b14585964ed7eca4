import { createRoot } from 'react-dom/client';
import Camera from '../../../src/device/Camera';
import { openDatabase } from '../../../src/device/database';
import { getDeviceId } from '../../../src/device/identity';

const pictures = [];
const root = createRoot(document.getElementById('root'));

const startCamera = frame =>
  root.render(
    <Camera
      frame={frame}
      style={frame}
      onFrame={symbols => pictures.push(symbols)}
      onError={reportError}
    />,
  );

Object.assign(window, { openDatabase, getDeviceId, startCamera, pictures });
navigator.serviceWorker.register('offline.js');
