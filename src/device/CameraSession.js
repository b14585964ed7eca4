import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera as NativeCamera } from 'react-native-camera-kit';

// Symbols that cannot hold GS1 data are left out, so a carrier's barcode is not
// refused aloud. Each platform ignores the names that belong to the other.
const GS1_FORMATS = [
  'data-matrix',
  'code-128',
  'qr',
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'itf',
  'itf-14',
];

// The pause after any read, before any other. The library's default is 2 s.
const THROTTLE_MS = 50;

/** One run of the native camera, from mount to unmount. */
export default function CameraSession({ onFrame, onError, torch, frame }) {
  // A torch switched on before the camera is bound stays dark. Both platforms
  // report the first zoom at the moment of binding.
  const [isBound, setBound] = useState(false);

  // `codes` comes from our patch: the library reports only a picture's first.
  function report({ nativeEvent: { codes } }) {
    // Vision can find one linear symbol several times.
    const formats = new Map(
      codes.map(code => [code.codeStringValue, code.codeFormat]),
    );
    const symbols = [...formats]
      .filter(([text]) => text)
      .map(([text, format]) => ({ text, format }));
    if (symbols.length > 0) {
      onFrame(symbols);
    }
  }

  return (
    <NativeCamera
      testID="camera"
      style={StyleSheet.absoluteFill}
      cameraType="back"
      resizeMode="cover"
      focusMode="on"
      zoomMode="on"
      flashMode="off"
      torchMode={torch && isBound ? 'on' : 'off'}
      resetFocusTimeout={0}
      resetFocusWhenMotionDetected
      iOsDeferredStart
      scanBarcode
      allowedBarcodeTypes={GS1_FORMATS}
      scanThrottleDelay={THROTTLE_MS}
      showFrame
      barcodeFrameSize={frame}
      frameColor="transparent"
      laserColor="transparent"
      onZoom={() => setBound(true)}
      onReadCode={report}
      onError={event => onError?.(new Error(event.nativeEvent.errorMessage))}
    />
  );
}
