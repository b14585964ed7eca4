import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';

const pathOf = name => fileURLToPath(new URL(name, import.meta.url));

/** Builds and serves, in the app's place, a page that holds only the device modules. */
export async function servePage() {
  const outDir = await mkdtemp(path.join(tmpdir(), 'sct-page-'));
  const config = {
    configFile: pathOf('../../vite.config.js'),
    mode: 'app',
    root: pathOf('page'),
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls.local[0],
    async close() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
