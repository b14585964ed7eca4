import bwipjs from 'bwip-js';

const SYMBOLOGIES = {
  dataMatrix: { bcid: 'gs1datamatrix', scale: 4 },
  gs1128: { bcid: 'gs1-128', scale: 3, height: 16 },
  qr: { bcid: 'qrcode', scale: 2 },
  ean13: { bcid: 'ean13', scale: 3, height: 16 },
  ean8: { bcid: 'ean8', scale: 3, height: 16 },
  upcA: { bcid: 'upca', scale: 3, height: 16 },
  upcE: { bcid: 'upce', scale: 3, height: 16 },
  itf14: { bcid: 'itf14', scale: 3, height: 16 },
};

/**
 * Runs in the page. The browser still decides on the permission; only the
 * picture is ours, so the app's own decoder does all the reading.
 */
function pointCameraAtCanvas() {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: 960,
    height: 540,
  });
  const context = canvas.getContext('2d');
  let label;

  function paint() {
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    if (label) {
      const left = Math.round((canvas.width - label.width) / 2);
      const top = Math.round((canvas.height - label.height) / 2);
      context.drawImage(label, left, top);
    }
  }

  window.holdUpLabel = async png => {
    label = png && (await createImageBitmap(new Blob([new Uint8Array(png)])));
    paint();
  };

  const { mediaDevices } = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async () => {
    (await getUserMedia({ video: true })).getTracks()[0].stop();
    const stream = canvas.captureStream();
    // A canvas sends a frame only when it is painted.
    const timer = setInterval(
      () => (stream.active ? paint() : clearInterval(timer)),
      200,
    );
    paint();
    return stream;
  };
}

export async function attachCamera(context, currentPage) {
  await context.addInitScript(
    `if (navigator.mediaDevices) (${pointCameraAtCanvas})()`,
  );
  const holdUp = png =>
    currentPage().evaluate(bytes => window.holdUpLabel(bytes), png);

  return {
    /** Holds a printed label in view until `clear`. GS1 text is bracketed. */
    async show(text, symbology = 'dataMatrix') {
      const png = await bwipjs.toBuffer({
        ...SYMBOLOGIES[symbology],
        text,
        // Lets a test print a label whose check digit is wrong.
        dontlint: true,
      });
      await holdUp([...png]);
    },
    clear: () => holdUp(undefined),
    allow: () => context.grantPermissions(['camera']),
    async deny() {
      await context.clearPermissions();
      await context.grantPermissions([]);
    },
  };
}
