import { createRoot } from 'react-dom/client';
import Camera from '../../../src/device/Camera';
import { openDatabase } from '../../../src/device/database';
import { getDeviceId } from '../../../src/device/identity';

const VIEW = { width: 360, height: 220 };
const reads = [];
const root = createRoot(document.getElementById('root'));

const startCamera = frame =>
  root.render(
    <Camera
      frame={frame}
      style={VIEW}
      onRead={read => reads.push(read)}
      onError={reportError}
    />,
  );

Object.assign(window, { openDatabase, getDeviceId, startCamera, reads });
navigator.serviceWorker.register('offline.js');
