import { sessionCalls } from '../api/calls.js';
import { createClient, withSession } from '../api/client.js';
import { openRepository } from '../db/repository.js';
import { openLog } from './log.js';

/**
 * All that belongs to one sign-in. Work that is under way holds on to its own
 * workspace, so it can never reach the data or tokens of whoever signs in next.
 */
export async function openWorkspace(device, session, listeners) {
  const { server, location, tokens } = session;
  const { tenantId } = session.device;
  const log = await openLog(device, tenantId);
  const db = await device.openDatabase(`tenant-${tenantId.replace(/\W/g, '')}`);
  const stockListeners = [];
  const repository = await openRepository(db, {
    siteGln: location.gln,
    onStockChange: changes => stockListeners.forEach(tell => tell(changes)),
  }).catch(async error => {
    await db.close();
    throw error;
  });

  /** The phone's clock, corrected by its last known offset to the server's. */
  const now = () => device.now() + (repository.ledger.meta().clockOffset ?? 0);

  let lastTime = 0;
  /** The time of a scan. Steps leave room for what is dated just before one. */
  const nextTime = () => (lastTime = Math.max(now(), lastTime + 2));

  const timeListeners = [];
  const cleanUps = [];
  const { request, accessToken } = withSession(
    createClient({ ...device, server }),
    {
      tokens,
      now,
      onTokens: next => workspace.isOpen && listeners.onTokens(next),
      onRefused: code => workspace.isOpen && listeners.onRefused(code),
    },
  );

  const workspace = {
    ...repository,
    isOpen: true,
    server,
    user: session.user,
    device: session.device,
    location,
    log,
    now,
    nextTime,
    onTimesCorrected: listener => timeListeners.push(listener),
    api: sessionCalls(request),
    accessToken,
    onStockChange: listener => stockListeners.push(listener),
    onClose: cleanUp => cleanUps.push(cleanUp),
    close() {
      workspace.isOpen = false;
      cleanUps.forEach(cleanUp => cleanUp());
      return repository.close();
    },
  };
  return workspace;
}
