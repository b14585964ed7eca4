import { sessionCalls } from '../api/calls.js';
import { createClient, withSession } from '../api/client.js';
import { openRepository } from '../db/repository.js';
import { watchShownErrors } from '../utils/shownErrors.js';
import { openClock } from './clock.js';
import { openLog } from './log.js';
import { namingStorageErrors } from './storageErrors.js';

/**
 * All that belongs to one sign-in. Work that is under way holds on to its own
 * workspace, so it can never reach the data or tokens of whoever signs in next.
 */
export async function openWorkspace(device, session, listeners) {
  const { server, location, tokens } = session;
  const { tenantId } = session.device;
  const log = await openLog(device, tenantId);
  const logError = ({ code = 'error', message, stack }) =>
    log.write(`${code}: ${stack?.includes(message) ? stack : message}`);
  const stockListeners = [];
  let db;
  let repository;
  let clock;
  try {
    db = await device.openDatabase(`tenant-${tenantId.replace(/\W/g, '')}`);
    repository = await openRepository(namingStorageErrors(db), {
      siteGln: location.gln,
      onStockChange: changes => stockListeners.forEach(tell => tell(changes)),
    });
    clock = await openClock({ ...repository, device, log });
  } catch (error) {
    logError(error);
    await db?.close();
    throw error;
  }

  const { now, nextTime } = clock;

  const cleanUps = [
    device.watchForeground(clock.setForeground),
    watchShownErrors(logError),
  ];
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
    clock,
    now,
    nextTime,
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
