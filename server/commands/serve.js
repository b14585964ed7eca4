import { buildServer } from '../app.js';
import { openDatabase } from '../db/open.js';
import { SetupError } from '../errors.js';
import { certificateFor, hostFor, publicUrlFor } from './listening.js';
import { storeOf } from './store.js';

const SIGNALS = ['SIGINT', 'SIGTERM'];

// Repeats are ignored, since npm passes on a Ctrl-C that the terminal also sends.
const stopRequested = () =>
  new Promise(resolve => SIGNALS.forEach(name => process.on(name, resolve)));

// A log on a full disk loses lines. Left unheard, the error would end the server.
const lossyStdout = () => process.stdout.on('error', () => {});

async function listen(app, { host, port }) {
  try {
    return await app.listen({ host, port });
  } catch (error) {
    if (error.code === 'EADDRINUSE') {
      throw new SetupError(
        `Port ${port} is in use. Choose another with --port.`,
      );
    }
    throw error;
  }
}

/**
 * Runs the server until it is told to stop. `prepare(app)` runs before it
 * listens, and `onListening(url)` after.
 */
export async function serve(options, { prepare, onListening } = {}) {
  const host = hostFor(options);
  const settings = {
    https: certificateFor(options),
    publicUrl: publicUrlFor(options),
    behindProxy: options.behindProxy,
    log: { level: options.logLevel, stream: lossyStdout() },
    pagesDir: process.env.SCT_PAGES_DIR || undefined,
  };
  const database = await openDatabase(storeOf(options));
  const app = buildServer({ database, ...settings });
  try {
    const stopping = stopRequested();
    await prepare?.(app);
    const url = await listen(app, { host, port: options.port });
    await onListening?.(url);
    app.log.info({ signal: await stopping }, 'stopping');
  } finally {
    await app.close();
    await database.close();
  }
}
