import { failure } from '../../core/index.js';
import { createDeliveriesStore } from './deliveriesStore.js';
import { createDraftStore } from './draft/draftStore.js';
import { createEventsStore } from './eventsStore.js';
import { createReferenceStore } from './referenceStore.js';
import { createSessionStore } from './sessionStore.js';
import { createSettingsStore } from './settingsStore.js';
import { createStockStore } from './stockStore.js';
import { createSyncStore } from './syncStore.js';

/**
 * One phone's stores, over the `device` that it runs on. Each store fills
 * itself from the workspace that a sign-in opens.
 */
export function createStores(device) {
  const enterListeners = [];
  let workspace;

  const app = {
    device,
    onEnter: listener => enterListeners.push(listener),

    workspace() {
      if (!workspace) {
        throw failure('signed_out', 'Nobody is signed in');
      }
      return workspace;
    },

    async enter(next) {
      workspace = next;
      for (const listener of enterListeners) {
        await listener(next);
      }
    },

    async leave() {
      const last = workspace;
      workspace = undefined;
      await last?.close();
    },
  };

  // In the order in which they are filled: sync starts when the rest is ready.
  app.useSettings = createSettingsStore(app);
  app.useSession = createSessionStore(app);
  app.useReference = createReferenceStore(app);
  app.useEvents = createEventsStore(app);
  app.useStock = createStockStore(app);
  app.useDraft = createDraftStore(app);
  app.useDeliveries = createDeliveriesStore(app);
  app.useSync = createSyncStore(app);
  return app;
}
