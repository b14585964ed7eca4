import files from 'react-native-fs';
import { zip } from 'react-native-zip-archive';

const NAME = 'diagnostics.zip';

/** Packs inside the snapshot's own folder, so one removal clears everything. */
export async function packArchive({ snapshot: { folder, names }, logs }) {
  const discard = () => files.unlink(folder);
  const log = `${folder}/log.txt`;
  const archive = `${folder}/${NAME}`;
  try {
    await files.writeFile(log, logs, 'utf8');
    await zip([...names.map(name => `${folder}/${name}`), log], archive);
  } catch (error) {
    await discard();
    throw error;
  }
  return {
    part: { uri: `file://${archive}`, name: NAME, type: 'application/zip' },
    discard,
  };
}
