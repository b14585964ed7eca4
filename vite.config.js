import path from 'node:path';
import { defineConfig } from 'vite';
import manifest from './package.json' with { type: 'json' };
import { offlineCopy } from './web/plugins/offlineCopy.js';
import { svgComponents } from './web/plugins/svgComponents.js';

const fromRoot = name => path.resolve(import.meta.dirname, name);

const PAGES = {
  app: {
    root: 'web',
    plugins: [offlineCopy(fromRoot('web/offline.worker.js'))],
  },
  admin: { root: 'console', plugins: [] },
};

const EXTENSIONS = ['.mjs', '.js', '.jsx', '.json'];

// `--mode app` or `--mode admin` chooses the page.
export default defineConfig(({ mode }) => ({
  root: fromRoot(PAGES[mode].root),
  base: `/${mode}/`,
  publicDir: false,
  logLevel: 'warn',
  plugins: [svgComponents(), ...PAGES[mode].plugins],
  define: {
    global: 'globalThis',
    __DEV__: 'false',
    'import.meta.env.APP_VERSION': JSON.stringify(manifest.version),
  },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: [...EXTENSIONS.map(name => `.web${name}`), ...EXTENSIONS],
  },
  // Default imports of CommonJS libraries must mean what they mean to Metro.
  legacy: { inconsistentCjsInterop: true },
  worker: { format: 'es' },
  build: {
    outDir: path.resolve(process.env.SCT_PAGES_DIR ?? fromRoot('dist'), mode),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2500,
    reportCompressedSize: false,
    rolldownOptions: {
      // React Native's libraries, like this project, keep JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      // 'use client' matters only to server rendering.
      checks: { moduleLevelDirective: false },
    },
  },
}));
