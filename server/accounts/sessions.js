import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../core/limits.js';
import { credentialsInvalid } from './passwords.js';
import { hashToken, newToken } from './secrets.js';

export const ACCESS_TOKEN_LIFE_MS = 15 * 60 * 1000;
export const DEVICE_SESSION_LIFE_MS = 30 * DAY_MS;
export const ADMIN_SESSION_LIFE_MS = DAY_MS / 2;

// A hash takes long enough to check for the password to be reset meanwhile. The
// empty update holds the row until the session is there for a reset to end.
async function holdUnchanged(trx, { id, passwordHash }) {
  await trx
    .updateTable('users')
    .set({ disabled: 0 })
    .where(eb => eb.and({ id, passwordHash, disabled: 0 }))
    .returning('id')
    .executeTakeFirstOrThrow(() => credentialsInvalid());
}

/**
 * A session with a device is an operator's, and its token is the refresh
 * token. One without is an administrator's, and its token is the bearer.
 */
export async function startSession({ db, now }, user, deviceId) {
  const id = randomUUID();
  const token = newToken();
  const life = deviceId ? DEVICE_SESSION_LIFE_MS : ADMIN_SESSION_LIFE_MS;
  await db.transaction().execute(async trx => {
    await holdUnchanged(trx, user);
    await trx
      .deleteFrom('sessions')
      .where('userId', '=', user.id)
      .where('expiresAt', '<=', now())
      .execute();
    await trx
      .insertInto('sessions')
      .values({
        id,
        tenantId: user.tenantId,
        userId: user.id,
        deviceId,
        tokenHash: hashToken(token),
        expiresAt: now() + life,
      })
      .execute();
  });
  return { id, token };
}

export function accessTokenFor(app, { sessionId, userId, tenantId, deviceId }) {
  const seconds = ms => Math.floor(ms / 1000);
  return app.jwt.sign({
    sid: sessionId,
    sub: userId,
    tenantId,
    deviceId,
    iat: seconds(app.now()),
    exp: seconds(app.now() + ACCESS_TOKEN_LIFE_MS),
  });
}

/** A query for the unexpired sessions of users who are not disabled. */
export const liveSessions = ({ db, now }, role) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([
      'sessions.id as sessionId',
      'sessions.tenantId',
      'sessions.userId',
    ])
    .where('sessions.expiresAt', '>', now())
    .where('users.disabled', '=', 0)
    .where('users.role', '=', role);

/** The same for operators, each with its device and that device's site. */
export const deviceSessions = app =>
  liveSessions(app, 'operator')
    .innerJoin('devices', join =>
      join
        .onRef('devices.id', '=', 'sessions.deviceId')
        .onRef('devices.tenantId', '=', 'sessions.tenantId'),
    )
    .innerJoin('locations', 'locations.id', 'devices.locationId')
    .select([
      'sessions.deviceId',
      'devices.locationId',
      'devices.revokedAt',
      'devices.lastSeenAt',
      'devices.appVersion',
      'locations.gln as siteGln',
    ]);

/** A token that opens nothing is no error, so that a repeat does no harm. */
export async function endDeviceSession(app, refreshToken) {
  const ended = await app.db
    .deleteFrom('sessions')
    .where('tokenHash', '=', hashToken(refreshToken))
    .where('deviceId', 'is not', null)
    .returning('tenantId')
    .executeTakeFirst();
  if (ended) {
    await app.recheckSockets(ended.tenantId);
  }
  return { status: 'signed_out' };
}
