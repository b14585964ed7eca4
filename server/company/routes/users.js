import { ApiError } from '../../errors.js';
import {
  BOOLEAN,
  BY_ID,
  listOf,
  objectOf,
  TEXT,
  TYPED,
} from '../../http/schemas.js';
import { exclusively } from '../exclusively.js';
import { addUser, ROLES, setDisabled, setName, setPassword } from '../users.js';

const USER = { id: TEXT, name: TEXT, username: TEXT, role: TEXT };

async function requireAnAdmin(db, tenantId) {
  const admin = await db
    .selectFrom('users')
    .select('id')
    .where('tenantId', '=', tenantId)
    .where('role', '=', 'admin')
    .where('disabled', '=', 0)
    .executeTakeFirst();
  if (!admin) {
    throw new ApiError(
      409,
      'last_administrator',
      'This is the last administrator. Add another one first.',
    );
  }
}

export default function users(app, route) {
  route(
    'GET',
    '/users',
    {
      summary: 'List users',
      reply: listOf(objectOf({ ...USER, disabled: BOOLEAN })),
    },
    tenantId =>
      app.db
        .selectFrom('users')
        .select([...Object.keys(USER), 'disabled'])
        .where('tenantId', '=', tenantId)
        .orderBy('username')
        .execute(),
  );

  route(
    'POST',
    '/users',
    {
      summary: 'Add a user',
      body: objectOf({
        name: TYPED,
        username: TYPED,
        role: { ...TEXT, enum: ROLES },
        password: TYPED,
      }),
      reply: objectOf(USER),
    },
    (tenantId, { body }) => addUser(app, tenantId, body),
  );

  route(
    'PATCH',
    '/users/:id',
    {
      summary: 'Rename, disable or enable a user',
      params: BY_ID,
      body: {
        ...objectOf({}, { name: TYPED, disabled: BOOLEAN }),
        anyOf: [{ required: ['disabled'] }, { required: ['name'] }],
      },
    },
    async (tenantId, { params, body }) => {
      await exclusively(app.db, tenantId, async db => {
        if (body.name !== undefined) {
          await setName({ db }, tenantId, params.id, body.name);
        }
        if (body.disabled !== undefined) {
          // Sockets are checked below, once the change is committed.
          await setDisabled(
            { db, recheckSockets() {} },
            tenantId,
            params.id,
            body.disabled,
          );
          await requireAnAdmin(db, tenantId);
        }
      });
      await app.recheckSockets(tenantId);
    },
  );

  route(
    'PUT',
    '/users/:id/password',
    {
      summary: "Set a user's password and end their sessions",
      params: BY_ID,
      body: objectOf({ password: TYPED }),
    },
    async (tenantId, { params, body }) => {
      await setPassword(app, tenantId, params.id, body.password);
    },
  );
}
