import { existsSync } from 'node:fs';
import {
  copyFile,
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import { zipSync } from 'fflate';

/** Each platform's folders inside an app's sandbox. */
export const sandboxFolders = (platform, root) =>
  platform === 'ios'
    ? {
        caches: `${root}/Library/Caches`,
        documents: `${root}/Documents`,
        library: `${root}/Library`,
        databases: `${root}/Library/LocalDatabase`,
      }
    : {
        caches: `${root}/cache`,
        documents: `${root}/files`,
        databases: `${root}/databases`,
      };

/** Stands in for the native side of react-native-fs, on real files. */
export const nativeFiles = folders => ({
  RNFSCachesDirectoryPath: folders.caches,
  RNFSDocumentDirectoryPath: folders.documents,
  RNFSLibraryDirectoryPath: folders.library,
  mkdir: folder => mkdir(folder, { recursive: true }),
  exists: async file => existsSync(file),
  readDir: async folder => (await readdir(folder)).map(name => ({ name })),
  stat: file => stat(file),
  moveFile: (from, to) => rename(from, to),
  copyFile: (from, to) => copyFile(from, to),
  writeFile: (file, base64) => writeFile(file, base64, 'base64'),
  unlink: file => rm(file, { recursive: true }),
});

/** Stands in for react-native-zip-archive, which stores files by base name. */
export const nativeZip = () => ({
  async zipFiles(files, target) {
    const entries = {};
    for (const file of files) {
      entries[path.basename(file)] = new Uint8Array(await readFile(file));
    }
    await writeFile(target, zipSync(entries));
    return target;
  },
});
