export const openWebcam = async () =>
  navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1920, height: 1080 },
  });

export const closeWebcam = stream =>
  stream.getTracks().forEach(track => track.stop());

/** Few webcams have a torch; an advanced constraint is ignored by the rest. */
export const setTorch = (stream, torch) =>
  stream.getVideoTracks()[0].applyConstraints({ advanced: [{ torch }] });
