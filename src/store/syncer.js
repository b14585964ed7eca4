import { backoffMs } from '../api/backoff.js';
import { TIMEOUT_MS } from '../api/client.js';
import { keepSocket } from '../api/socket.js';
import { coalesce } from './coalesce.js';
import { sendDiagnostics } from './diagnostics.js';
import { KINDS_BEFORE_EVENT, REFERENCE_KINDS } from './referenceStore.js';
import { saved } from './saved.js';
import { createStockPull } from './stockPull.js';
import { isRejection, sendEvent } from './uploads.js';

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
      await pullReference(Object.keys(pullers)).catch(error => {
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

  const sendWaitingDiagnostics = coalesce(async () => {
    if (queue.diagnostics && workspace.isOpen) {
      try {
        await sendDiagnostics(workspace, device);
      } catch (error) {
        await keepQueue({ diagnostics: !isRejection(error) });
        throw error;
      }
      await keepQueue({ diagnostics: false });
    }
  });

  let diagnosticsFailures = 0;
  let cancelDiagnosticsRetry;

  /** Beside the sync, so that no event waits behind a slow upload. */
  async function sendDiagnosticsAside() {
    try {
      await sendWaitingDiagnostics();
      diagnosticsFailures = 0;
    } catch (error) {
      log.write(`diagnostics: ${error.code} ${error.message}`);
      cancelDiagnosticsRetry?.();
      if (workspace.isOpen) {
        cancelDiagnosticsRetry = device.after(
          backoffMs(diagnosticsFailures++),
          sync,
        );
      }
    }
  }

  /** Both run to their end, and the first error is thrown. */
  async function runBoth(first, second) {
    const results = await Promise.allSettled([first(), second()]);
    const failed = results.find(({ status }) => status === 'rejected');
    if (failed) {
      throw failed.reason;
    }
  }

  const sync = coalesce(async () => {
    cancelRetry?.();
    if (!workspace.isOpen) {
      return false;
    }
    show({ syncing: true });
    let failures = 0;
    try {
      await runBoth(() => sendQueue().finally(pullStock), refreshReference);
      if (await app.useDeliveries.getState().hasUnlisted()) {
        await pullReference(['deliveries']);
      }
      sendDiagnosticsAside();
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
    cancelDiagnosticsRetry?.();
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

    async sendDiagnostics() {
      await keepQueue({ diagnostics: true });
      try {
        await sendWaitingDiagnostics();
        return 'sent';
      } catch (error) {
        if (isRejection(error)) {
          throw error;
        }
        sync();
        return 'queued';
      }
    },
  };
}
