import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { readFrame } from './browser/readFrame.js';
import { closeWebcam, openWebcam, setTorch } from './browser/webcam.js';

const FRAME_INTERVAL_MS = 100;

export default function Camera({ onFrame, onError, torch, frame, style }) {
  const video = useRef(null);
  const [stream, setStream] = useState();
  const look = useEffectEvent(() => readFrame(video.current, frame));
  const report = useEffectEvent(symbols => onFrame(symbols));
  const fail = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    let mounted = true;

    async function watch(opened) {
      try {
        if (mounted) {
          video.current.srcObject = opened;
          setStream(opened);
        }
        while (mounted) {
          const symbols = await look();
          if (symbols.length > 0 && mounted) {
            report(symbols);
          }
          await new Promise(resolve => setTimeout(resolve, FRAME_INTERVAL_MS));
        }
      } finally {
        closeWebcam(opened);
      }
    }

    openWebcam()
      .then(watch)
      .catch(error => mounted && fail(error));
    return () => {
      mounted = false;
    };
  }, []);

  useEffect(() => {
    if (stream) {
      // A webcam that refuses the torch still scans.
      setTorch(stream, Boolean(torch)).catch(() => {});
    }
  }, [stream, torch]);

  return (
    <View style={[styles.camera, style]}>
      <video ref={video} autoPlay muted playsInline style={FILL} />
    </View>
  );
}

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

const styles = StyleSheet.create({ camera: { overflow: 'hidden' } });
