import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { readScan } from '../../core/gs1/index.js';
import { setAppState, system } from '../../test/jest/system.js';
import Camera from './Camera';

const GS = '\u001d';
const FRAME = { width: 320, height: 140 };
const SGTIN = { kind: 'sgtin', key: '010952123400001321M3N7', lot: 'LB42' };
const SSCC = { kind: 'sscc', key: '00395212340000000229' };
const UPC = { kind: 'product', gtin: '00036000291452' };
const CASE = { kind: 'product', gtin: '19521234000010' };

const PAYLOADS = Platform.select({
  android: [
    ['data-matrix', `${GS}010952123400001321M3N7${GS}10LB42`, SGTIN],
    ['code-128', `]C1010952123400001321M3N7${GS}10LB42`, SGTIN],
    ['code-128', ']C100395212340000000229', SSCC],
    ['upc-a', '036000291452', UPC],
    ['itf', '19521234000010', CASE],
  ],
  ios: [
    ['data-matrix', `010952123400001321M3N7${GS}10LB42`, SGTIN],
    ['code-128', '00395212340000000229', SSCC],
    ['ean-13', '0036000291452', UPC],
    ['itf-14', '19521234000010', CASE],
  ],
});

const nativeView = () => screen.getByTestId('camera');
const emit = (name, nativeEvent) =>
  act(() => nativeView().props[name]({ nativeEvent }));

async function open(props) {
  const onFrame = jest.fn();
  render(<Camera frame={FRAME} onFrame={onFrame} {...props} />);
  await act(async () => {});
  return onFrame;
}

beforeEach(() => {
  system.camera = 'granted';
});

test.each(PAYLOADS)(
  'hands a %s read of %j to the reader',
  async (codeFormat, codeStringValue, reading) => {
    const onFrame = await open();
    expect(nativeView().props.allowedBarcodeTypes).toContain(codeFormat);
    emit('onReadCode', { codes: [{ codeStringValue, codeFormat }] });
    const [[[{ text, format }]]] = onFrame.mock.calls;
    expect(readScan(text, { format, today: new Date() })).toMatchObject(
      reading,
    );
  },
);

test("reports a picture's symbols together, less blanks and repeats", async () => {
  const onFrame = await open();
  const codeStringValue = Platform.select({ android: null, ios: '' });
  const blank = { codeStringValue, codeFormat: 'qr' };
  emit('onReadCode', { codes: [blank] });
  expect(onFrame).not.toHaveBeenCalled();

  const codes = PAYLOADS.map(([format, text]) => ({
    codeStringValue: text,
    codeFormat: format,
  }));
  emit('onReadCode', { codes: [blank, ...codes, codes[0]] });
  expect(onFrame.mock.calls).toEqual([
    [PAYLOADS.map(([format, text]) => ({ text, format }))],
  ]);
});

test('reads inside the given frame, without the two-second pause', async () => {
  await open();
  const { props } = nativeView();
  expect(props).toMatchObject({
    scanBarcode: true,
    showFrame: true,
    barcodeFrameSize: FRAME,
  });
  expect(props.scanThrottleDelay).toBeGreaterThanOrEqual(0);
  expect(props.scanThrottleDelay).toBeLessThanOrEqual(100);
});

test('lights the torch once the camera is bound, and again after the background', async () => {
  await open({ torch: true });
  expect(nativeView().props.torchMode).toBe('off');
  emit('onZoom', { zoom: 1 });
  expect(nativeView().props.torchMode).toBe('on');

  await act(async () => setAppState('background'));
  expect(screen.queryByTestId('camera')).toBeNull();
  await act(async () => setAppState('active'));
  expect(nativeView().props.torchMode).toBe('off');
  emit('onZoom', { zoom: 1 });
  expect(nativeView().props.torchMode).toBe('on');
});

test('reports a camera that fails to start', async () => {
  const onError = jest.fn();
  await open({ onError });
  emit('onError', { errorMessage: 'No available camera' });
  expect(onError).toHaveBeenCalledWith(new Error('No available camera'));
});

test('mounts no native view without permission', async () => {
  system.camera = 'denied';
  await open();
  expect(screen.queryByTestId('camera')).toBeNull();
});
