import { DAY_MS } from '../../../core/limits.js';
import { notFound } from '../../errors.js';
import { withIsoTimes } from '../../http/isoTimes.js';
import {
  BY_ID,
  INTEGER,
  listOf,
  objectOf,
  TEXT,
  TIME,
  TYPED,
} from '../../http/schemas.js';
import { addInvitation, revokeInvitation } from '../invitations.js';

const MAX_DAYS = 90;

const INVITATION = objectOf({
  id: TEXT,
  code: TEXT,
  status: { ...TEXT, enum: ['open', 'used', 'revoked', 'expired', 'unusable'] },
  userName: TEXT,
  username: TEXT,
  locationName: TEXT,
  expiresAt: TIME,
});

function statusOf({ usedAt, revokedAt, expiresAt, disabled }, now) {
  if (usedAt) {
    return 'used';
  }
  if (revokedAt) {
    return 'revoked';
  }
  if (expiresAt <= now) {
    return 'expired';
  }
  return disabled ? 'unusable' : 'open';
}

export default function invitations(app, route) {
  const owned = tenantId =>
    app.db
      .selectFrom('invitations')
      .innerJoin('users', 'users.id', 'invitations.userId')
      .innerJoin('locations', 'locations.id', 'invitations.locationId')
      .selectAll('invitations')
      .select([
        'users.name as userName',
        'users.username',
        'users.disabled',
        'locations.name as locationName',
      ])
      .where('invitations.tenantId', '=', tenantId);

  const shown = row =>
    withIsoTimes({ ...row, status: statusOf(row, app.now()) });

  const one = async (tenantId, id) =>
    shown(
      await owned(tenantId)
        .where('invitations.id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('invitation')),
    );

  route(
    'GET',
    '/invitations',
    { summary: 'List invitations, newest first', reply: listOf(INVITATION) },
    async tenantId =>
      (
        await owned(tenantId).orderBy('invitations.createdAt', 'desc').execute()
      ).map(shown),
  );

  route(
    'GET',
    '/invitations/:id',
    { summary: 'One invitation', params: BY_ID, reply: INVITATION },
    (tenantId, { params }) => one(tenantId, params.id),
  );

  route(
    'POST',
    '/invitations',
    {
      summary: 'Invite an operator to enrol one device',
      body: objectOf({
        userId: TYPED,
        locationId: TYPED,
        days: { ...INTEGER, minimum: 1, maximum: MAX_DAYS },
      }),
      reply: INVITATION,
    },
    async (tenantId, { body: { userId, locationId, days } }) => {
      const expiresAt = app.now() + days * DAY_MS;
      const { id } = await addInvitation(app, tenantId, {
        userId,
        locationId,
        expiresAt,
      });
      return one(tenantId, id);
    },
  );

  route(
    'DELETE',
    '/invitations/:id',
    { summary: 'Revoke an invitation', params: BY_ID },
    (tenantId, { params }) => revokeInvitation(app, tenantId, params.id),
  );
}
