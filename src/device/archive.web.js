import { strToU8, zipSync } from 'fflate';

export async function packArchive({ snapshot, texts }) {
  const entries = snapshot ? { 'database.sqlite': snapshot } : {};
  for (const [name, text] of Object.entries(texts)) {
    entries[name] = strToU8(text);
  }
  const zip = zipSync(entries);
  return {
    part: new File([zip], 'diagnostics.zip', { type: 'application/zip' }),
    size: zip.length,
    discard: async () => {},
  };
}
