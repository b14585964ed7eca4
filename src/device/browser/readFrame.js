import { transfer, wrap } from 'comlink';

let decode;

/** A handle to the present picture. Its pixels are copied in the worker, where no scan waits for that. */
function pictureOf(video) {
  try {
    return new window.VideoFrame(video);
  } catch (error) {
    // A video that has just started can claim a frame that it cannot yet hand over.
    if (error.name !== 'InvalidStateError') {
      throw error;
    }
    return undefined;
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
  const picture = pictureOf(video);
  if (!picture) {
    return [];
  }
  decode ??= wrap(
    new Worker(new URL('./decoder.worker.js', import.meta.url), {
      type: 'module',
    }),
  );
  return decode(
    transfer(picture, [picture]),
    Math.floor(width),
    Math.floor(height),
  );
}
