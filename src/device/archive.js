import files from 'react-native-fs';
import uuid from 'react-native-uuid';
import { zip } from 'react-native-zip-archive';

const NAME = 'diagnostics.zip';

/**
 * Packs `texts`, by file name, and a database's `snapshot` if there is one. All
 * lie in one folder, so one removal clears everything.
 */
export async function packArchive({ snapshot, texts }) {
  const { folder, names } = snapshot ?? {
    folder: `${files.CachesDirectoryPath}/archive-${uuid.v4()}`,
    names: [],
  };
  const pathOf = name => `${folder}/${name}`;
  const discard = () => files.unlink(folder);
  await files.mkdir(folder);
  try {
    for (const [name, text] of Object.entries(texts)) {
      await files.writeFile(pathOf(name), text, 'utf8');
    }
    await zip([...names, ...Object.keys(texts)].map(pathOf), pathOf(NAME));
    return {
      part: {
        uri: `file://${pathOf(NAME)}`,
        name: NAME,
        type: 'application/zip',
      },
      size: (await files.stat(pathOf(NAME))).size,
      discard,
    };
  } catch (error) {
    await discard();
    throw error;
  }
}
