import { backoffMs } from '../api/backoff.js';
import { TIMEOUT_MS } from '../api/client.js';
import { keepSocket } from '../api/socket.js';
import { coalesce } from './coalesce.js';
import { createDiagnosticsQueue } from './diagnosticsQueue.js';
import { KINDS_BEFORE_EVENT, REFERENCE_KINDS } from './referenceStore.js';
import { saved } from './saved.js';
import { createStockPull } from './stockPull.js';
import { sendEvent } from './uploads.js';

/** As `Promise.all`, but it fails only once every promise has settled. */
const allFinished = promises =>
  Promise.allSettled(promises).then(() => Promise.all(promises));

/** Keeps one workspace and the server in step, and tells `show` how it goes. */
export async function startSyncer(app, workspace, show) {
  const { device } = app;
  const { api, clock, events, ledger, log } = workspace;
  const savedQueue = saved(
    device.storage,
    `queue:${workspace.device.tenantId}`,
  );
  let queue = (await savedQueue.read()) ?? { failures: 0, diagnostics: false };
  let referenceIsStale = true;
  let connected = true;
  let cancelRetry;

  function keepQueue(changes) {
    queue = { ...queue, ...changes };
    show({ diagnosticsQueued: queue.diagnostics });
    return savedQueue.write(queue);
  }

  async function sendRecentAgain() {
    log.write('the server was restored from a backup: sending events again');
    await events.queueRecentAgain(workspace.now());
    sync();
  }

  const pullStock = createStockPull(workspace, {
    onServerRestored: sendRecentAgain,
    onEventsChanged: app.useEvents.getState().refresh,
  });

  const pullers = Object.fromEntries(
    REFERENCE_KINDS.map(kind => [
      kind,
      coalesce(() => app.useReference.getState().pull(workspace, kind)),
    ]),
  );
  const pullReference = kinds =>
    Promise.all(kinds.map(kind => pullers[kind]()));

  async function refreshReference() {
    if (referenceIsStale) {
      referenceIsStale = false;
      await pullReference(REFERENCE_KINDS).catch(error => {
        referenceIsStale = true;
        throw error;
      });
    }
  }

  async function sendQueue() {
    for (let event; workspace.isOpen && (event = await events.nextPending());) {
      if (clock.isInDoubt()) {
        // This may correct the event's times, so it is read again.
        await clock.compareWith(api.time);
        continue;
      }
      const { companyPrefixes } = app.useReference.getState().config;
      await sendEvent(workspace, event, companyPrefixes).catch(error =>
        error.code === 'history_lost'
          ? sendRecentAgain()
          : Promise.reject(error),
      );
      await app.useEvents.getState().refresh();
    }
  }

  const diagnostics = createDiagnosticsQueue(workspace, device, {
    isQueued: () => queue.diagnostics,
    setQueued: isQueued => keepQueue({ diagnostics: isQueued }),
    sync: () => sync(),
  });

  const sync = coalesce(async () => {
    cancelRetry?.();
    if (!workspace.isOpen) {
      return false;
    }
    show({ syncing: true });
    let failures = 0;
    try {
      await allFinished([sendQueue().finally(pullStock), refreshReference()]);
      if (await app.useDeliveries.getState().hasUnlisted()) {
        await pullReference(['deliveries']);
      }
      // Not awaited, so that no event waits behind a slow upload.
      diagnostics.sendQueued();
    } catch (error) {
      log.write(`sync: ${error.code} ${error.message}`);
      if (workspace.isOpen) {
        cancelRetry = device.after(backoffMs(queue.failures), sync);
      }
      failures = queue.failures + 1;
    }
    if (failures !== queue.failures) {
      await keepQueue({ failures }).catch(error => log.write(error.message));
    }
    const online = failures === 0;
    show({
      syncing: false,
      online,
      lastSyncAt: ledger.meta().lastSyncAt ?? null,
    });
    return online;
  });

  function catchUp() {
    referenceIsStale = true;
    sync();
  }

  const socket = keepSocket({
    server: workspace.server,
    accessToken: workspace.accessToken,
    device,
    // Whatever was announced while the socket was down went unheard.
    onOpen: catchUp,
    // The refused refresh that follows signs the operator out, and says why.
    onAccessEnded: sync,
    onMessage: type =>
      ({ 'config.changed': catchUp, 'stock.changed': sync })[type]?.(),
  });

  function resume() {
    queue.failures = 0;
    socket.reconnect();
    sync();
  }

  workspace.onClose(
    device.watchNetwork(isConnected => {
      const changed = isConnected !== connected;
      connected = isConnected;
      if (!isConnected) {
        show({ online: false });
      } else if (changed) {
        resume();
      }
    }),
  );
  workspace.onClose(device.watchForeground(isActive => isActive && resume()));
  workspace.onClose(() => {
    cancelRetry?.();
    socket.close();
  });

  show({
    lastSyncAt: ledger.meta().lastSyncAt ?? null,
    diagnosticsQueued: queue.diagnostics,
  });
  sync();

  return {
    sync,

    /** Ends with the pull or its timeout, and never fails: the cache will do. */
    pullBeforeEvent: () =>
      new Promise(resolve => {
        const cancel = device.after(connected ? TIMEOUT_MS : 0, resolve);
        Promise.allSettled([pullReference(KINDS_BEFORE_EVENT), pullStock()])
          .then(resolve)
          .finally(cancel);
      }),

    sendDiagnostics: diagnostics.send,
  };
}
