import jwt from '@fastify/jwt';
import fp from 'fastify-plugin';
import { scopeOfEpcisToken } from '../company/epcisTokens.js';
import { ApiError } from '../errors.js';
import { noteSeen } from './presence.js';
import { hashToken, signingSecret } from './secrets.js';
import { deviceSessions, liveSessions } from './sessions.js';

const tokenInvalid = () =>
  new ApiError(
    401,
    'token_invalid',
    'The token is missing, has expired or does not open this address.',
  );

function required(value) {
  if (!value) {
    throw tokenInvalid();
  }
  return value;
}

const bearerOf = ({ headers }) =>
  required(/^Bearer +(\S+)$/i.exec(headers.authorization ?? ''))[1];

/**
 * `onRequest` hooks that set `request.auth`. Each asks the database every time,
 * so that a revocation holds at once in every process.
 */
export default fp(async function guards(app) {
  await app.register(jwt, { secret: await signingSecret(app.db) });
  app.decorateRequest('auth', null);

  function claimsOf(token) {
    try {
      return app.jwt.verify(token, {
        algorithms: ['HS256'],
        clockTimestamp: app.now(),
      });
    } catch {
      throw tokenInvalid();
    }
  }

  const operatorGuard = tokenOf => async request => {
    const session = required(
      await deviceSessions(app)
        .where('sessions.id', '=', claimsOf(tokenOf(request)).sid)
        .where('devices.revokedAt', 'is', null)
        .executeTakeFirst(),
    );
    const { sessionId, tenantId, userId, deviceId, locationId, siteGln } =
      session;
    request.auth = {
      sessionId,
      tenantId,
      userId,
      deviceId,
      locationId,
      siteGln,
    };
    await noteSeen(app, request, session);
  };

  app.decorate('requireOperator', operatorGuard(bearerOf));

  // A browser's WebSocket cannot send a header.
  app.decorate(
    'requireOperatorByQuery',
    operatorGuard(request => request.query.token),
  );

  app.decorate('requireAdmin', async request => {
    request.auth = required(
      await liveSessions(app, 'admin')
        .where('sessions.tokenHash', '=', hashToken(bearerOf(request)))
        .executeTakeFirst(),
    );
  });

  app.decorate('requireEpcisToken', async request => {
    request.auth = required(await scopeOfEpcisToken(app, bearerOf(request)));
  });
});
