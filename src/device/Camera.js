import { Suspense, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useCameraPermission } from './cameraPermission';
import CameraSession from './CameraSession';
import { watchForeground } from './foreground';

/**
 * The viewfinder. It reads only inside `frame`, which lies at its centre and
 * which the caller draws. `onFrame` gets all the symbols of each picture that
 * has any, as `[{ text, format }]`.
 */
export default function Camera({ style, ...session }) {
  const { status } = useCameraPermission();
  const [isActive, setActive] = useState(true);
  useEffect(() => watchForeground(setActive), []);

  // Mounted earlier, the native view would open a second permission prompt.
  // It starts afresh after the background, where the system puts the torch out.
  return (
    <View style={style}>
      {status === 'granted' && isActive && (
        <Suspense>
          <CameraSession {...session} />
        </Suspense>
      )}
    </View>
  );
}
