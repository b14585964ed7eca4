import { create } from 'zustand';
import { startSyncer } from './syncer.js';

const IDLE = {
  syncing: false,
  /** Whether the last attempt reached the server. */
  online: true,
  lastSyncAt: null,
  diagnosticsQueued: false,
};

export function createSyncStore(app) {
  let syncer;
  const store = create(() => ({
    ...IDLE,
    /** Sends the queue and pulls. Resolves to whether all of it worked. */
    sync: () => syncer.sync(),
    pullBeforeEvent: () => syncer.pullBeforeEvent(),
    /** Resolves to 'sent' or 'queued'; rejects if the server refuses the upload. */
    sendDiagnostics: () => syncer.sendDiagnostics(),
  }));

  app.onEnter(async workspace => {
    store.setState(IDLE);
    syncer = await startSyncer(
      app,
      workspace,
      state => workspace.isOpen && store.setState(state),
    );
  });
  return store;
}
