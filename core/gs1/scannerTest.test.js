import { judgeScanner, readScan, SCANNER_TEST } from './index.js';

const remarksOn = (text, source = 'scanner') =>
  judgeScanner({ text, source })
    .filter(({ grade }) => grade !== 'works')
    .map(({ finding }) => finding);

test('the test barcode is valid, and names no goods', () => {
  expect(readScan(SCANNER_TEST)).toMatchObject({ ok: true, kind: 'details' });
});

test.each([
  [']d291Yz-Qa/\x1d920123456789', []],
  [']C191Yz-Qa/|920123456789', []],
  ['~91Yz-Qa/~920123456789', ['no_identifier']],
  [']d291Yz-Qa/920123456789', ['no_separator']],
  [']d291Yz-Qa/029920123456789', ['other_separator']],
  [']d291Yz-Qa/<GS>920123456789', ['other_separator']],
  [']D291yZ-qA/~920123456789', ['caps_lock']],
  ['91ZyßQa-~920123456789', ['layout', 'no_identifier']],
  ['ç&Yw)Aq!çéà&é"\'(-è_ç', ['layout']],
  ['#91Yz-Qa/~920123456789', ['affixes']],
  [']d291Yz-Qa/~920123456789X', ['affixes']],
  ['00395212340000000229', ['other_barcode']],
])('%j shows %j', (text, remarks) => {
  expect(remarksOn(text)).toEqual(remarks);
});

test('keys at the speed of typing are a fault', () => {
  expect(remarksOn(']d291Yz-Qa/~920123456789', 'typed')).toEqual(['slow']);
});
