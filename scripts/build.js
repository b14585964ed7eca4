// Usage: node scripts/build.js [app] [admin]
import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const configFile = fileURLToPath(new URL('../vite.config.js', import.meta.url));
const named = process.argv.slice(2);

for (const mode of named.length > 0 ? named : ['app', 'admin']) {
  await build({ configFile, mode });
}
