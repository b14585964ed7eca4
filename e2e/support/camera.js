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
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d');
  const NEAR = { width: 960, height: 540 };
  const GAP = 40;
  let placed = [];

  function paint() {
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    placed.forEach(({ image, x, y }) => context.drawImage(image, x, y));
  }

  const span = sizes => sizes.reduce((sum, size) => sum + size + GAP, -GAP);
  const decode = png => createImageBitmap(new Blob([new Uint8Array(png)]));

  window.holdUpSymbols = async pngs => {
    const columns = await Promise.all(
      pngs.map(column => Promise.all(column.map(decode))),
    );
    const widths = columns.map(all => Math.max(...all.map(one => one.width)));
    const heights = columns.map(all => span(all.map(one => one.height)));
    // The operator steps back until everything is in the enlarged viewfinder.
    const side = 2 * Math.round(0.7 * Math.max(span(widths), ...heights));
    Object.assign(
      canvas,
      pngs.flat().length > 1 ? { width: side, height: side } : NEAR,
    );
    placed = [];
    let x = Math.round((canvas.width - span(widths)) / 2);
    columns.forEach((column, at) => {
      let y = Math.round((canvas.height - heights[at]) / 2);
      for (const image of column) {
        placed.push({ image, x, y });
        y += image.height + GAP;
      }
      x += widths[at] + GAP;
    });
    paint();
  };
  Object.assign(canvas, NEAR);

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

async function print({ printed, symbology = 'dataMatrix' }) {
  const png = await bwipjs.toBuffer({
    ...SYMBOLOGIES[symbology],
    text: printed,
    // Lets a test print a label whose check digit is wrong.
    dontlint: true,
  });
  return [...png];
}

export async function attachCamera(context, currentPage) {
  await context.addInitScript(
    `if (navigator.mediaDevices) (${pointCameraAtCanvas})()`,
  );
  async function showAll(columns) {
    const pngs = await Promise.all(
      columns.map(column => Promise.all(column.map(print))),
    );
    await currentPage().evaluate(all => window.holdUpSymbols(all), pngs);
  }

  return {
    /** Holds a printed label in view until `clear`. GS1 text is bracketed. */
    show: (printed, symbology) => showAll([[{ printed, symbology }]]),
    /** The same for columns of `{ printed, symbology }`, as pictures.js makes. */
    showAll,
    clear: () => showAll([]),
    allow: () => context.grantPermissions(['camera']),
    async deny() {
      await context.clearPermissions();
      await context.grantPermissions([]);
    },
  };
}
