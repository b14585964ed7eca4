import { Platform } from 'react-native';
import files from 'react-native-fs';
import uuid from 'react-native-uuid';

// Where sqlite-storage keeps its 'default' location. It marks the iOS folder as
// excluded from backups; on Android the manifest does that.
const FOLDER = Platform.select({
  ios: () => `${files.LibraryDirectoryPath}/LocalDatabase`,
  android: () => files.DocumentDirectoryPath.replace(/files$/, 'databases'),
})();

// The database goes last: a new one must never meet the old one's journal.
const ENDINGS = ['-journal', '-wal', '-shm', ''];

const damagedFolder = name => `${FOLDER}/damaged-${name}`;

/** Moves a closed database out of the way, so that it opens empty. */
export async function setAside(name) {
  const kept = `${damagedFolder(name)}/damaged-${uuid.v4()}.sqlite`;
  await files.mkdir(damagedFolder(name));
  for (const ending of ENDINGS) {
    if (await files.exists(`${FOLDER}/${name}${ending}`)) {
      await files.moveFile(`${FOLDER}/${name}${ending}`, kept + ending);
    }
  }
}

/** Copies a closed database, and any that were set aside before it, to a new folder. */
export async function copyOut(name) {
  const folder = `${files.CachesDirectoryPath}/snapshot-${uuid.v4()}`;
  const sources = { 'database.sqlite': `${FOLDER}/${name}` };
  if (await files.exists(damagedFolder(name))) {
    for (const file of await files.readdir(damagedFolder(name))) {
      sources[file] = `${damagedFolder(name)}/${file}`;
    }
  }
  await files.mkdir(folder);
  try {
    for (const [file, source] of Object.entries(sources)) {
      await files.copyFile(source, `${folder}/${file}`);
    }
  } catch (error) {
    await files.unlink(folder);
    throw error;
  }
  return { folder, names: Object.keys(sources) };
}
