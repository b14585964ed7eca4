import { backoffMs } from '../api/backoff.js';
import { isRejection } from '../api/client.js';
import { coalesce } from './coalesce.js';
import { sendDiagnostics } from './diagnostics.js';

/** Keeps a request for diagnostics until the server accepts or refuses them. */
export function createDiagnosticsQueue(
  workspace,
  device,
  { isQueued, setQueued, sync },
) {
  let failures = 0;
  let cancelRetry;
  workspace.onClose(() => cancelRetry?.());

  const upload = coalesce(async () => {
    if (isQueued() && workspace.isOpen) {
      try {
        await sendDiagnostics(workspace, device);
      } catch (error) {
        await setQueued(!isRejection(error));
        throw error;
      }
      await setQueued(false);
    }
  });

  return {
    /** Resolves to 'sent' or 'queued'. */
    async send() {
      await setQueued(true);
      try {
        await upload();
        return 'sent';
      } catch (error) {
        if (isRejection(error)) {
          throw error;
        }
        sync();
        return 'queued';
      }
    },

    /** For after a sync that worked. It never rejects, and syncs again to retry. */
    async sendQueued() {
      try {
        await upload();
        failures = 0;
      } catch (error) {
        workspace.log.failureOf('diagnostics')(error);
        cancelRetry?.();
        if (workspace.isOpen) {
          cancelRetry = device.after(backoffMs(failures++), sync);
        }
      }
    },
  };
}
