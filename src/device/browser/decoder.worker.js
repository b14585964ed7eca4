import { expose } from 'comlink';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// Left alone, the library fetches its WebAssembly from a public host.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const CAMERA_KIT_FORMATS = {
  DataMatrix: 'data-matrix',
  Code128: 'code-128',
  QRCode: 'qr',
  EAN13: 'ean-13',
  EAN8: 'ean-8',
  UPCA: 'upc-a',
  UPCE: 'upc-e',
  ITF: 'itf',
  ITF14: 'itf',
};

const OPTIONS = {
  formats: Object.keys(CAMERA_KIT_FORMATS),
  textMode: 'Plain',
};

const context = new OffscreenCanvas(1, 1).getContext('2d', {
  willReadFrequently: true,
});

/** Every symbol in the middle of a VideoFrame, as a phone's camera reports them. */
expose(async (picture, width, height) => {
  Object.assign(context.canvas, { width, height });
  context.drawImage(
    picture,
    Math.round((width - picture.displayWidth) / 2),
    Math.round((height - picture.displayHeight) / 2),
  );
  picture.close();
  const pixels = context.getImageData(0, 0, width, height);
  const symbols = await readBarcodes(pixels, OPTIONS);
  return symbols.map(({ text, format }) => ({
    text,
    format: CAMERA_KIT_FORMATS[format] ?? 'unknown',
  }));
});
