import { readFile } from 'node:fs/promises';

/** Emits the service worker, headed by the names of this build's assets. */
export const offlineCopy = workerFile => ({
  name: 'offline-copy',
  enforce: 'post',
  async generateBundle(_, bundle) {
    const assets = Object.keys(bundle).filter(name => name !== 'index.html');
    this.emitFile({
      type: 'asset',
      fileName: 'offline.js',
      source: `const ASSETS = ${JSON.stringify(assets)};\n${await readFile(workerFile, 'utf8')}`,
    });
  },
});
