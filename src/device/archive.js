import files from 'react-native-fs';
import { zip } from 'react-native-zip-archive';

const NAME = 'diagnostics.zip';

/** Packs inside the snapshot's own folder, so one removal clears everything. */
export async function packArchive({ snapshot: { folder }, logs }) {
  const discard = () => files.unlink(folder);
  const log = `${folder}/log.txt`;
  const archive = `${folder}/${NAME}`;
  try {
    await files.writeFile(log, logs, 'utf8');
    await zip([`${folder}/database.sqlite`, log], archive);
  } catch (error) {
    await discard();
    throw error;
  }
  return {
    part: { uri: `file://${archive}`, name: NAME, type: 'application/zip' },
    discard,
  };
}
