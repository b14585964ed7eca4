const KEPT_STATEMENTS = 200;
const TEXT_ROOM = 64 * 1024;
const MAX_UTF8_BYTES_PER_UNIT = 3;

/**
 * Gives `run(sql, params) -> rows`. Values pass through SQLite's C functions:
 * the library's own binding allocates for each one, which is most of the time
 * of a large batch.
 */
export function createRunner({ capi, wasm }, db) {
  const c = wasm.exports;
  const encoder = new TextEncoder();
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
  const room = wasm.alloc(TEXT_ROOM);
  const kept = new Map();

  function prepare(sql) {
    if (!kept.has(sql)) {
      if (kept.size === KEPT_STATEMENTS) {
        const [[oldest, statement]] = kept;
        statement.finalize();
        kept.delete(oldest);
      }
      kept.set(sql, db.prepare(sql));
    }
    return kept.get(sql);
  }

  function bind(statement, params) {
    const { pointer } = statement;
    // Statements do not overlap, so each can use the whole room.
    let used = 0;
    for (let place = 1; place <= params.length; place++) {
      const value = params[place - 1];
      if (
        typeof value === 'string' &&
        used + value.length * MAX_UTF8_BYTES_PER_UNIT <= TEXT_ROOM
      ) {
        const start = room + used;
        const free = wasm.heap8u().subarray(start, room + TEXT_ROOM);
        const { written } = encoder.encodeInto(value, free);
        used += written;
        check(
          c.sqlite3_bind_text(
            pointer,
            place,
            start,
            written,
            capi.SQLITE_STATIC,
          ),
        );
      } else if (Number.isSafeInteger(value)) {
        check(c.sqlite3_bind_int64(pointer, place, BigInt(value)));
      } else if (value === null || value === undefined) {
        check(c.sqlite3_bind_null(pointer, place));
      } else {
        statement.bind(place, value);
      }
    }
  }

  function check(result) {
    if (result !== capi.SQLITE_OK) {
      db.checkRc(result);
    }
  }

  function bytesAt(pointer, column) {
    const start = c.sqlite3_column_blob(pointer, column);
    const length = c.sqlite3_column_bytes(pointer, column);
    return wasm.heap8u().subarray(start, start + length);
  }

  function valueAt(pointer, column) {
    switch (c.sqlite3_column_type(pointer, column)) {
      case capi.SQLITE_NULL:
        return null;
      case capi.SQLITE_TEXT:
        return decoder.decode(bytesAt(pointer, column));
      case capi.SQLITE_BLOB:
        return bytesAt(pointer, column).slice();
      default:
        return c.sqlite3_column_double(pointer, column);
    }
  }

  function readRows({ pointer }) {
    const rows = [];
    let names;
    let result;
    while ((result = c.sqlite3_step(pointer)) === capi.SQLITE_ROW) {
      names ??= Array.from(
        { length: c.sqlite3_column_count(pointer) },
        (_, column) => capi.sqlite3_column_name(pointer, column),
      );
      const row = {};
      names.forEach((name, column) => {
        row[name] = valueAt(pointer, column);
      });
      rows.push(row);
    }
    if (result !== capi.SQLITE_DONE) {
      check(result);
    }
    return rows;
  }

  return (sql, params = []) => {
    const statement = prepare(sql);
    try {
      bind(statement, params);
      return readRows(statement);
    } finally {
      c.sqlite3_reset(statement.pointer);
      c.sqlite3_clear_bindings(statement.pointer);
    }
  };
}
