import { transfer, wrap } from 'comlink';

let decode;

// A video that has just started can claim a frame that it cannot yet hand over.
function skipUnreadyFrame(error) {
  if (error.name !== 'InvalidStateError') {
    throw error;
  }
}

/** Reads what the operator sees inside the frame, which is centred on the video. */
export async function readFrame(video, frame) {
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  if (video.readyState < video.HAVE_CURRENT_DATA || clientWidth === 0) {
    return [];
  }
  const zoom = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  const width = Math.min(frame.width / zoom, videoWidth);
  const height = Math.min(frame.height / zoom, videoHeight);
  if (width < 1 || height < 1) {
    return [];
  }
  const picture = await createImageBitmap(
    video,
    (videoWidth - width) / 2,
    (videoHeight - height) / 2,
    width,
    height,
  ).catch(skipUnreadyFrame);
  if (!picture) {
    return [];
  }
  decode ??= wrap(
    new Worker(new URL('./decoder.worker.js', import.meta.url), {
      type: 'module',
    }),
  );
  return decode(transfer(picture, [picture]));
}
