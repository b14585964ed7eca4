// After a reload, the last page's worker takes a moment to let go.
const PATIENCE_MS = 3000;
const RETRY_MS = 25;

const holdLock = (name, signal) =>
  new Promise((resolve, reject) => {
    const untilWorkerEnds = () => new Promise(() => resolve());
    navigator.locks.request(name, { signal }, untilWorkerEnds).catch(reject);
  });

async function fileReleased(file, signal) {
  for (;;) {
    try {
      return (await file.createSyncAccessHandle()).close();
    } catch (error) {
      if (error.name !== 'NoModificationAllowedError') {
        throw error;
      }
      signal.throwIfAborted();
      await new Promise(resolve => setTimeout(resolve, RETRY_MS));
    }
  }
}

async function folderReleased(folder, signal) {
  for await (const entry of folder.values()) {
    await (entry.kind === 'file' ? fileReleased : folderReleased)(
      entry,
      signal,
    );
  }
}

/**
 * Takes a folder of the browser's file system for this worker alone, or gives
 * false if another has it. SQLite must not find that out by trying: when its
 * file store fails to open, it deletes the folder.
 */
export async function claimFolder(name) {
  if (!self.isSecureContext) {
    throw new Error('A browser stores data only over HTTPS or on localhost');
  }
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(name, { create: true });
  const signal = AbortSignal.timeout(PATIENCE_MS);
  try {
    await holdLock(name, signal);
    await folderReleased(folder, signal);
    return true;
  } catch (error) {
    if (error === signal.reason) {
      return false;
    }
    throw error;
  }
}
