import { canonicalUsername } from '../company/users.js';
import { ApiError } from '../errors.js';
import { deviceRevoked } from './enrolment.js';
import { usersWithPassword } from './passwords.js';
import { noteSignIn } from './presence.js';
import { hashToken } from './secrets.js';
import {
  accessTokenFor,
  DEVICE_SESSION_LIFE_MS,
  deviceSessions,
  startSession,
} from './sessions.js';

/**
 * The operator whom these details name, among the companies that have enrolled
 * the device. If they fit several, the latest enrolment that still holds wins.
 */
export async function identifyOperator(app, { username, password, deviceId }) {
  const enrolments = await app.db
    .selectFrom('devices')
    .leftJoin('users', join =>
      join
        .onRef('users.tenantId', '=', 'devices.tenantId')
        .on('users.username', '=', canonicalUsername(username))
        .on('users.role', '=', 'operator')
        .on('users.disabled', '=', 0),
    )
    .selectAll('users')
    .select('devices.revokedAt')
    .where('devices.id', '=', deviceId)
    .orderBy('devices.enrolledAt', 'desc')
    .execute();
  if (enrolments.length === 0) {
    throw new ApiError(
      403,
      'device_unknown',
      'This device is not enrolled. Enrol it with an invitation.',
    );
  }
  const users = await usersWithPassword(
    enrolments.filter(user => user.id !== null),
    password,
  );
  return users.find(user => user.revokedAt === null) ?? users[0];
}

/** Starts a session and returns the reply of /enrol and /login. */
export async function signInOnDevice(app, user, deviceId) {
  const { tenantId } = user;
  const { enrolledAt, revokedAt, ...location } = await app.db
    .selectFrom('devices')
    .innerJoin('locations', 'locations.id', 'devices.locationId')
    .select(['enrolledAt', 'revokedAt', 'locations.id', 'gln', 'name', 'type'])
    .where('devices.tenantId', '=', tenantId)
    .where('devices.id', '=', deviceId)
    .executeTakeFirstOrThrow();
  if (revokedAt !== null) {
    throw deviceRevoked(403);
  }
  const session = await startSession(app, user, deviceId);
  await noteSignIn(app, user, deviceId);
  const { id, name, username, role } = user;
  return {
    accessToken: accessTokenFor(app, {
      sessionId: session.id,
      userId: id,
      tenantId,
      deviceId,
    }),
    refreshToken: session.token,
    user: { id, name, username, tenantId, role },
    device: {
      id: deviceId,
      tenantId,
      locationId: location.id,
      enrolledAt: new Date(enrolledAt).toISOString(),
    },
    location,
  };
}

/** The refresh token stays the same, so that a lost reply does no harm. */
export async function refreshSession(app, refreshToken) {
  const session = await deviceSessions(app)
    .where('sessions.tokenHash', '=', hashToken(refreshToken))
    .executeTakeFirst();
  if (!session) {
    throw new ApiError(
      401,
      'session_expired',
      'The session has ended. Sign in again.',
    );
  }
  if (session.revokedAt !== null) {
    throw deviceRevoked(401);
  }
  await app.db
    .updateTable('sessions')
    .set({ expiresAt: app.now() + DEVICE_SESSION_LIFE_MS })
    .where('id', '=', session.sessionId)
    .execute();
  return { accessToken: accessTokenFor(app, session), refreshToken };
}
