import SQLite from 'react-native-sqlite-storage';
import { createInOrder, failure } from '../../core/index.js';
import { copyOut, setAside } from './databaseFiles';

const PRAGMAS = [
  // In WAL mode a phone's default skips the sync at commit, and on iOS a plain
  // fsync stops at the drive's cache.
  'PRAGMA synchronous = FULL',
  'PRAGMA fullfsync = ON',
  // A large insert keeps a journal of its own, which would spill to a file.
  'PRAGMA temp_store = MEMORY',
  'PRAGMA cache_size = -16000',
];

// SQLite's own words for SQLITE_CORRUPT and SQLITE_NOTADB.
const DAMAGE = /disk image is malformed|malformed database|not a database/;

/** The database that was opened last. */
let latest;

// The library fails with an Error, a plain object, a string or nothing.
function errorFrom(cause) {
  const message = cause?.message ?? cause ?? 'SQLite failed';
  return DAMAGE.test(message)
    ? failure('database_damaged', message)
    : new Error(message);
}

// Callbacks, because the library's own promises hide a failure to open.
const settle = call =>
  new Promise((resolve, reject) =>
    call(resolve, cause => reject(errorFrom(cause))),
  );

const close = connection =>
  settle((done, fail) => connection.close(done, fail));

async function select(connection, sql, params = []) {
  const result = await settle((done, fail) =>
    connection.executeSql(sql, params, done, fail),
  );
  return result.rows.raw();
}

async function connect(name) {
  const connection = await settle((done, fail) =>
    SQLite.openDatabase({ name, location: 'default' }, done, fail),
  );
  try {
    for (const pragma of PRAGMAS) {
      await select(connection, pragma);
    }
  } catch (error) {
    await close(connection);
    throw error;
  }
  return connection;
}

/**
 * After a failure with the code 'database_damaged', lets that database open
 * empty. The damaged one is kept, and goes with each snapshot.
 */
export async function setDamagedAside() {
  // It is still open if the damage showed only in a later query.
  await latest.database?.close();
  await setAside(latest.name);
}

export async function openDatabase(name) {
  latest = { name };
  let connection = await connect(name);
  let isClosed = false;
  const inOrder = createInOrder();

  // The library never answers a call on a closed connection and refuses to
  // close a busy one, so calls run one at a time, each on an open connection.
  const whenConnected = work =>
    inOrder(async () => {
      if (isClosed) {
        throw new Error(`The database ${name} is closed`);
      }
      connection ??= await connect(name);
      return work();
    });

  async function disconnect() {
    const closing = connection;
    connection = undefined;
    await close(closing);
  }

  const database = {
    query: (sql, params) =>
      whenConnected(() => select(connection, sql, params)),

    // Not transaction(), which can commit early and still report success.
    batch: statements =>
      whenConnected(() =>
        settle((done, fail) => connection.sqlBatch(statements, done, fail)),
      ),

    // The library has no backup call. Closing folds the write-ahead log into
    // the file, and the next call reopens it.
    snapshot: () =>
      whenConnected(async () => {
        await disconnect();
        return copyOut(name);
      }),

    close: () =>
      inOrder(async () => {
        isClosed = true;
        if (connection) {
          await disconnect();
        }
      }),
  };
  latest = { name, database };
  return database;
}
