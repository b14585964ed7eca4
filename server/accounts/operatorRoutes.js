import { canonicalCode } from '../company/invitations.js';
import { LOCATION_SCHEMA } from '../company/locations.js';
import { canonicalUsername } from '../company/users.js';
import { objectOf, TEXT, TIME } from '../http/schemas.js';
import { enrol } from './enrolment.js';
import {
  identifyOperator,
  refreshSession,
  signInOnDevice,
} from './operatorSessions.js';
import { noteSeen } from './presence.js';
import {
  CREDENTIALS,
  DEVICE_ID,
  SIGN_IN_BODY_LIMIT,
  SIGN_IN_TEXT,
} from './schemas.js';
import { endDeviceSession } from './sessions.js';

const TOKENS = { accessToken: TEXT, refreshToken: TEXT };

const SIGNED_IN = objectOf({
  ...TOKENS,
  user: objectOf({
    id: TEXT,
    name: TEXT,
    username: TEXT,
    tenantId: TEXT,
    role: TEXT,
  }),
  device: objectOf({
    id: TEXT,
    tenantId: TEXT,
    locationId: TEXT,
    enrolledAt: TIME,
  }),
  location: LOCATION_SCHEMA,
});

const call = (summary, fields, reply) => ({
  bodyLimit: SIGN_IN_BODY_LIMIT,
  schema: { summary, body: objectOf(fields), response: { 200: reply } },
});

export default async function operatorRoutes(app) {
  const signIn = (identify, targetOf) => async (request, reply) => {
    const { body } = request;
    const user = await app.limitFailures(request, reply, targetOf(body), () =>
      identify(app, body),
    );
    const signedIn = await signInOnDevice(app, user, body.deviceId);
    await noteSeen(app, request, {
      tenantId: user.tenantId,
      deviceId: body.deviceId,
    });
    return signedIn;
  };

  app.post(
    '/enrol',
    call(
      'Enrol a device with an invitation, and sign in',
      { invitationCode: SIGN_IN_TEXT, ...CREDENTIALS, deviceId: DEVICE_ID },
      SIGNED_IN,
    ),
    signIn(enrol, body => canonicalCode(body.invitationCode)),
  );

  app.post(
    '/login',
    call(
      'Sign in on an enrolled device',
      { ...CREDENTIALS, deviceId: DEVICE_ID },
      SIGNED_IN,
    ),
    signIn(identifyOperator, body => [
      body.deviceId,
      canonicalUsername(body.username),
    ]),
  );

  app.post(
    '/refresh',
    call(
      'Get a new access token and extend the session',
      { refreshToken: { type: 'string' } },
      objectOf(TOKENS),
    ),
    request => refreshSession(app, request.body.refreshToken),
  );

  app.post(
    '/logout',
    call('End a session', { refreshToken: TEXT }, objectOf({ status: TEXT })),
    request => endDeviceSession(app, request.body.refreshToken),
  );
}
