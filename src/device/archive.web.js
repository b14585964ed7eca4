import { strToU8, zipSync } from 'fflate';

export async function packArchive({ snapshot, logs }) {
  const zip = zipSync({
    'database.sqlite': snapshot,
    'log.txt': strToU8(logs),
  });
  return {
    part: new File([zip], 'diagnostics.zip', { type: 'application/zip' }),
    discard: async () => {},
  };
}
