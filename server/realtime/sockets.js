import { deviceSessions } from '../accounts/sessions.js';
import {
  ACCESS_CHANGED,
  CONFIG_CHANGED,
  STOCK_CHANGED,
} from '../company/context.js';

export const ACCESS_ENDED = 4401;
const TRY_AGAIN_LATER = 1013;

/** The open sockets of this process, each with the session that opened it. */
export function createSockets(app) {
  const byTenant = new Map();
  const socketsOf = tenantId => [...(byTenant.get(tenantId) ?? [])];

  function add(socket, { tenantId, sessionId, siteGln }) {
    const sockets = byTenant.get(tenantId) ?? new Map();
    byTenant.set(tenantId, sockets.set(socket, { sessionId, siteGln }));
    socket.on('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) {
        byTenant.delete(tenantId);
      }
    });
  }

  async function recheck(tenantId, sockets = socketsOf(tenantId)) {
    if (sockets.length === 0) {
      return;
    }
    try {
      const ids = sockets.map(([, { sessionId }]) => sessionId);
      const live = await deviceSessions(app)
        .where('sessions.id', 'in', [...new Set(ids)])
        .where('devices.revokedAt', 'is', null)
        .execute();
      const sites = new Map(live.map(row => [row.sessionId, row.siteGln]));
      for (const [socket, holder] of sockets) {
        holder.siteGln = sites.get(holder.sessionId);
        if (!holder.siteGln) {
          socket.close(ACCESS_ENDED, 'token_invalid');
        }
      }
    } catch (error) {
      // Whoever still has access gets back in through the guard.
      app.log.warn({ err: error }, 'could not recheck sockets');
      sockets.forEach(([socket]) => socket.close(TRY_AGAIN_LATER));
    }
  }

  async function deliver({ tenantId, type, siteGlns }) {
    if (type === ACCESS_CHANGED) {
      return recheck(tenantId);
    }
    const text = JSON.stringify({ type });
    for (const [socket, { siteGln }] of socketsOf(tenantId)) {
      if (!siteGlns || siteGlns.includes(siteGln)) {
        socket.send(text);
      }
    }
  }

  async function deliverToAll(types) {
    for (const tenantId of [...byTenant.keys()]) {
      for (const type of types) {
        await deliver({ tenantId, type });
      }
    }
  }

  return {
    deliver,
    /** The second look covers a revocation between the guard and the upgrade. */
    admit(socket, auth) {
      add(socket, auth);
      const holder = byTenant.get(auth.tenantId).get(socket);
      return recheck(auth.tenantId, [[socket, holder]]);
    },
    recheckAll: () => deliverToAll([ACCESS_CHANGED]),
    catchUp: () =>
      deliverToAll([ACCESS_CHANGED, CONFIG_CHANGED, STOCK_CHANGED]),
  };
}
