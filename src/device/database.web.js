import { wrap } from 'comlink';
import { failure } from '../../core/index.js';

export async function openDatabase(name) {
  const worker = new Worker(
    new URL('./browser/database.worker.js', import.meta.url),
    { type: 'module' },
  );
  const remote = wrap(worker);
  const unloadable = new Promise((_, reject) => {
    worker.onerror = () =>
      reject(new Error('The database could not be loaded'));
  });

  try {
    if (!(await Promise.race([remote.open(name), unloadable]))) {
      throw failure('open_elsewhere', 'The app is open in another tab');
    }
  } catch (error) {
    worker.terminate();
    throw error;
  }

  let closing;
  const call =
    method =>
    (...args) =>
      closing
        ? Promise.reject(new Error('The database is closed'))
        : remote[method](...args);

  return {
    query: call('query'),
    batch: call('batch'),
    snapshot: call('snapshot'),
    close: () => (closing ??= remote.close().finally(() => worker.terminate())),
  };
}

/** Only a phone's database is reported as damaged. In a browser, clear the site's data. */
export const setDamagedAside = undefined;
