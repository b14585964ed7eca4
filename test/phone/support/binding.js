// How the native side of react-native-sqlite-storage 6.0.1 binds and reads
// values, after SQLitePlugin.java and SQLite.m.

const ANDROID_TYPED = /^\s*(insert|update|delete)\s/i;

// Android reads results through a window of this size, which must hold a row.
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

/** Whole numbers that a phone binds as INTEGER come back as BigInt. */
export function bindAs(platform, sql, params) {
  const values = params.map(value => value ?? null);
  if (platform === 'ios') {
    return values;
  }
  return ANDROID_TYPED.test(sql)
    ? values.map(value => (Number.isInteger(value) ? BigInt(value) : value))
    : values.map(value => String(value ?? ''));
}

export function readAs(platform, rows) {
  const isTooBig = row =>
    Buffer.byteLength(Object.values(row).join('')) > ANDROID_ROW_BYTES;
  if (platform === 'android' && rows.some(isTooBig)) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return rows;
}
