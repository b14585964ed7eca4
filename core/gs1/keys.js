export const sgtinKey = (gtin, serial) => '01' + gtin + '21' + serial;

export const ssccKey = sscc => '00' + sscc;

export const isSscc = key => key.startsWith('00');

export const partsOf = key =>
  isSscc(key)
    ? { sscc: key.slice(2) }
    : { gtin: key.slice(2, 16), serial: key.slice(18) };
