import { Platform } from 'react-native';
import files from 'react-native-fs';
import SQLite from 'react-native-sqlite-storage';
import uuid from 'react-native-uuid';
import { createInOrder } from '../../core/index.js';

// Where the library keeps its 'default' location. It marks the iOS folder as
// excluded from backups; on Android the manifest does that.
const FOLDER = Platform.select({
  ios: () => `${files.LibraryDirectoryPath}/LocalDatabase`,
  android: () => files.DocumentDirectoryPath.replace(/files$/, 'databases'),
})();

const PRAGMAS = [
  // In WAL mode a phone's default skips the sync at commit, and on iOS a plain
  // fsync stops at the drive's cache.
  'PRAGMA synchronous = FULL',
  'PRAGMA fullfsync = ON',
  // A large insert keeps a journal of its own, which would spill to a file.
  'PRAGMA temp_store = MEMORY',
  'PRAGMA cache_size = -16000',
];

// Callbacks, because the library's own promises hide a failure to open. It
// fails with an Error, a plain object, a string or nothing.
const settle = call =>
  new Promise((resolve, reject) =>
    call(resolve, failure =>
      reject(new Error(failure?.message ?? failure ?? 'SQLite failed')),
    ),
  );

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
  for (const pragma of PRAGMAS) {
    await select(connection, pragma);
  }
  return connection;
}

export async function openDatabase(name) {
  let connection = await connect(name);
  let isClosed = false;
  const inOrder = createInOrder();

  // The library never answers a call on a closed connection and refuses to
  // close a busy one, so calls take turns here, each on an open connection.
  const inTurn = work =>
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
    await settle((done, fail) => closing.close(done, fail));
  }

  return {
    query: (sql, params) => inTurn(() => select(connection, sql, params)),

    // Not transaction(), which can commit early and still report success.
    batch: statements =>
      inTurn(() =>
        settle((done, fail) => connection.sqlBatch(statements, done, fail)),
      ),

    // The library has no backup call. Closing folds the write-ahead log into
    // the file, and the next call reopens it.
    snapshot: () =>
      inTurn(async () => {
        const folder = `${files.CachesDirectoryPath}/snapshot-${uuid.v4()}`;
        await disconnect();
        await files.mkdir(folder);
        try {
          await files.copyFile(
            `${FOLDER}/${name}`,
            `${folder}/database.sqlite`,
          );
        } catch (error) {
          await files.unlink(folder);
          throw error;
        }
        return { folder };
      }),

    close: () =>
      inTurn(() => {
        isClosed = true;
        return disconnect();
      }),
  };
}
