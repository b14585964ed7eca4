import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';
import { strFromU8, unzipSync } from 'fflate';
import { NativeModules } from 'react-native';
import files from 'react-native-fs';
import { packArchive } from './archive';
import { openDatabase, setDamagedAside } from './database';

const insert = (key, note = null) => [
  'INSERT INTO codes VALUES (?, ?)',
  [key, note],
];

const unzipped = ({ part }) =>
  unzipSync(new Uint8Array(readFileSync(fileURLToPath(part.uri))));

let opened = 0;
let name;
let database;

const keys = async () =>
  (await database.query('SELECT key FROM codes ORDER BY rowid')).map(
    row => row.key,
  );

beforeEach(async () => {
  name = `test-${++opened}.sqlite`;
  database = await openDatabase(name);
  await database.batch([['CREATE TABLE codes (key TEXT UNIQUE, note)', []]]);
});

afterEach(() => jest.restoreAllMocks());

describe('the database', () => {
  afterEach(() => database.close());

  test('gives back text, numbers and null as they were written', async () => {
    const notes = ["O'Neil \u001d ñ", '', 1798761600000, 0.5, null];
    await database.batch(notes.map((note, index) => insert(`${index}`, note)));
    const rows = await database.query('SELECT note FROM codes ORDER BY key');
    expect(rows).toEqual(notes.map(note => ({ note })));
  });

  test('runs calls in the order made, without waiting for each', async () => {
    const calls = [
      keys(),
      database.batch([insert('a')]),
      keys(),
      database.snapshot(),
      database.batch([insert('b')]),
      keys(),
    ];
    const [before, , between, , , after] = await Promise.all(calls);
    expect([before, between, after]).toEqual([[], ['a'], ['a', 'b']]);
  });

  test('keeps nothing of a failed batch, names the cause and goes on', async () => {
    const failing = database.batch([insert('a'), insert('a'), insert('b')]);
    const next = database.batch([insert('c')]);
    await expect(failing).rejects.toThrow(/UNIQUE/);
    await next;
    expect(await keys()).toEqual(['c']);
  });

  test('refuses a batch on a full disk, and works once there is room', async () => {
    await database.query('PRAGMA max_page_count = 8');
    await expect(
      database.batch([insert('a'), insert('b', 'x'.repeat(1e5)), insert('c')]),
    ).rejects.toThrow(Error);
    await database.query('PRAGMA max_page_count = 1000');
    await database.batch([insert('d', 'x'.repeat(1e5))]);
    expect(await keys()).toEqual(['d']);
  });

  test('rejects a bad query with an Error', async () => {
    const query = database.query('SELECT * FROM nowhere');
    await expect(query).rejects.toBeInstanceOf(Error);
    await expect(query).rejects.toThrow('no such table');
  });

  test('syncs each commit, also after a snapshot has reopened it', async () => {
    const FULL = [{ synchronous: 2 }];
    expect(await database.query('PRAGMA synchronous')).toEqual(FULL);
    await database.snapshot();
    expect(await database.query('PRAGMA synchronous')).toEqual(FULL);
  });

  test('stays usable, and leaves no files, when a snapshot fails', async () => {
    await database.snapshot();
    const before = readdirSync(files.CachesDirectoryPath);
    jest
      .spyOn(NativeModules.RNFSManager, 'copyFile')
      .mockRejectedValue(new Error('No space left on device'));
    await expect(database.snapshot()).rejects.toThrow('No space left');
    await database.batch([insert('a')]);
    expect(await keys()).toEqual(['a']);
    expect(readdirSync(files.CachesDirectoryPath)).toEqual(before);
  });

  test('packs the moment of the snapshot with the logs', async () => {
    await database.batch([insert('before')]);
    const snapshot = await database.snapshot();
    await database.batch([insert('after')]);

    const { part, discard } = await packArchive({
      snapshot,
      texts: { 'log.txt': 'señal' },
    });
    expect(part.type).toBe('application/zip');
    const zip = unzipped({ part });
    expect(Object.keys(zip)).toEqual(['database.sqlite', 'log.txt']);
    expect(strFromU8(zip['log.txt'])).toBe('señal');

    const copy = new Database(`${snapshot.folder}/database.sqlite`);
    expect(copy.prepare('SELECT key FROM codes').pluck().all()).toEqual([
      'before',
    ]);
    copy.close();

    await discard();
    expect(existsSync(snapshot.folder)).toBe(false);
  });
});

test('texts are packed without a database too', async () => {
  const packed = await packArchive({ texts: { 'events.json': '[]' } });
  expect(strFromU8(unzipped(packed)['events.json'])).toBe('[]');
  expect(packed.size).toBeGreaterThan(100);
  await packed.discard();
});

test('closing waits for writes, and later calls are refused', async () => {
  const write = database.batch([insert('a')]);
  await database.close();
  await write;
  await expect(keys()).rejects.toThrow('is closed');

  database = await openDatabase(name);
  expect(await keys()).toEqual(['a']);
  await database.close();
});

test('a database that cannot be opened rejects', async () => {
  await database.close();
  await expect(openDatabase('no/such/folder.sqlite')).rejects.toThrow(
    'Could not open database',
  );
});

test.each([
  ['header', 0],
  ['table', 4096],
])(
  'a database with a damaged %s is named, kept and sent with diagnostics',
  async (_, offset) => {
    await database.batch([insert('unsent')]);
    const [{ file }] = await database.query('PRAGMA database_list');
    await database.close();
    const damaged = readFileSync(file).fill(0xff, offset, offset + 16);
    writeFileSync(file, damaged);

    const read = async () => {
      database = await openDatabase(name);
      return keys();
    };
    await expect(read()).rejects.toMatchObject({ code: 'database_damaged' });
    await setDamagedAside();
    // As the app does when it starts again.
    await database.close();
    await expect(read()).rejects.toThrow('no such table');

    const snapshot = await database.snapshot();
    const zip = unzipped(await packArchive({ snapshot, texts: {} }));
    const kept = Object.keys(zip).find(entry =>
      /^damaged.*sqlite$/.test(entry),
    );
    expect(damaged.equals(zip[kept])).toBe(true);
    await database.close();
  },
);
