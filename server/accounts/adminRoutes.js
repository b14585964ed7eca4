import { canonicalUsername } from '../company/users.js';
import { ApiError } from '../errors.js';
import { objectOf, TEXT } from '../http/schemas.js';
import { usersWithPassword } from './passwords.js';
import { CREDENTIALS, SIGN_IN_BODY_LIMIT, SIGN_IN_TEXT } from './schemas.js';
import { startSession } from './sessions.js';

// Each candidate costs one password hash.
const MAX_CANDIDATES = 8;

const PROFILE = {
  user: objectOf({ id: TEXT, name: TEXT, username: TEXT }),
  tenant: objectOf({ id: TEXT, name: TEXT }),
};

const companyRequired = () =>
  new ApiError(
    409,
    'company_required',
    'Several companies have this username. Give the name of yours too.',
  );

const administrators = db =>
  db
    .selectFrom('users')
    .innerJoin('tenants', 'tenants.id', 'users.tenantId')
    .selectAll('users')
    .select('tenants.name as tenantName')
    .where('users.role', '=', 'admin')
    .where('users.disabled', '=', 0);

async function identifyAdmin(app, { username, password, company }) {
  const named = company?.trim();
  const candidates = await administrators(app.db)
    .where('users.username', '=', canonicalUsername(username))
    .$if(Boolean(named), query => query.where('tenants.name', '=', named))
    .limit(MAX_CANDIDATES + 1)
    .execute();
  if (candidates.length > MAX_CANDIDATES) {
    throw companyRequired();
  }
  const admins = await usersWithPassword(candidates, password);
  if (admins.length > 1) {
    throw companyRequired();
  }
  return admins[0];
}

export default async function adminSessionRoutes(app) {
  const profileOf = ({ id, name, username, tenantId, tenantName }) => ({
    user: { id, name, username },
    tenant: { id: tenantId, name: tenantName },
    publicUrl: app.publicUrl,
  });

  app.post(
    '/admin/api/login',
    {
      bodyLimit: SIGN_IN_BODY_LIMIT,
      schema: {
        summary: 'Sign in as an administrator',
        body: objectOf(CREDENTIALS, { company: SIGN_IN_TEXT }),
        response: {
          200: objectOf({ token: TEXT, ...PROFILE }, { publicUrl: TEXT }),
        },
      },
    },
    async (request, reply) => {
      // With the address in the target, a stranger cannot lock the owner out.
      const target = [request.ip, canonicalUsername(request.body.username)];
      const admin = await app.limitFailures(request, reply, target, () =>
        identifyAdmin(app, request.body),
      );
      const { token } = await startSession(app, admin);
      return { token, ...profileOf(admin) };
    },
  );

  app.get(
    '/admin/api/me',
    {
      onRequest: app.requireAdmin,
      schema: {
        summary: 'The signed-in administrator and company',
        response: { 200: objectOf(PROFILE, { publicUrl: TEXT }) },
      },
    },
    async ({ auth }) =>
      profileOf(
        await administrators(app.db)
          .where('users.id', '=', auth.userId)
          .executeTakeFirstOrThrow(),
      ),
  );

  app.post(
    '/admin/api/logout',
    {
      onRequest: app.requireAdmin,
      schema: { summary: 'End this session', response: { 200: objectOf({}) } },
    },
    async ({ auth }) => {
      await app.db
        .deleteFrom('sessions')
        .where('id', '=', auth.sessionId)
        .execute();
      return {};
    },
  );
}
