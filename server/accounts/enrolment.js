import { canonicalCode } from '../company/invitations.js';
import { canonicalUsername } from '../company/users.js';
import { ApiError } from '../errors.js';
import { moveDevice } from './deviceSites.js';
import { usersWithPassword } from './passwords.js';

const invitationUsed = () =>
  new ApiError(
    409,
    'invitation_used',
    'This invitation has already been used. Ask for a new one.',
  );

const invitationInvalid = () =>
  new ApiError(
    400,
    'invitation_invalid',
    'This invitation code is not valid. Check it, or ask for a new one.',
  );

export const deviceRevoked = status =>
  new ApiError(
    status,
    'device_revoked',
    'This device has been revoked. Ask for a new invitation.',
  );

const findInvitation = (db, code) =>
  db
    .selectFrom('invitations')
    .selectAll()
    .where('code', '=', canonicalCode(code))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();

async function registerDevice(trx, { tenantId, locationId }, deviceId, now) {
  const wasRevoked = trx
    .selectFrom('devices')
    .select('id')
    .where('tenantId', '=', tenantId)
    .where('id', '=', deviceId)
    .where('revokedAt', 'is not', null);
  // Tokens from before a revocation must not come back to life.
  await trx
    .deleteFrom('sessions')
    .where('tenantId', '=', tenantId)
    .where('deviceId', 'in', wasRevoked)
    .execute();
  const enrolment = { locationId, enrolledAt: now, revokedAt: null };
  await trx
    .insertInto('devices')
    .values({ id: deviceId, tenantId, ...enrolment })
    .onConflict(conflict =>
      conflict.columns(['id', 'tenantId']).doUpdateSet(enrolment),
    )
    .execute();
  await moveDevice(trx, { tenantId, deviceId, locationId }, now);
}

/** Whether this used invitation is the one that the device was last enrolled with. */
const isLatestOf = async (db, invitation, id) =>
  invitation.deviceId === id &&
  Boolean(
    await db
      .selectFrom('devices')
      .select('id')
      .where(eb =>
        eb.and({
          id,
          tenantId: invitation.tenantId,
          locationId: invitation.locationId,
          enrolledAt: invitation.usedAt,
        }),
      )
      .executeTakeFirst(),
  );

async function spendInvitation(trx, invitation, deviceId, now) {
  const spent = await trx
    .updateTable('invitations')
    .set({ usedAt: now, deviceId })
    .where('id', '=', invitation.id)
    .where('usedAt', 'is', null)
    .where('revokedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (spent) {
    return registerDevice(trx, invitation, deviceId, now);
  }
  const current = await findInvitation(trx, invitation.code);
  if (current?.deviceId !== deviceId) {
    throw current ? invitationUsed() : invitationInvalid();
  }
}

/**
 * Spends an invitation on a device and returns its user. A repeat of the
 * device's latest enrolment, as after a lost reply, changes nothing: it does not
 * lift a revocation.
 */
export async function enrol(app, request) {
  const { invitationCode, username, password, deviceId } = request;
  const invitation = await findInvitation(app.db, invitationCode);
  if (!invitation) {
    throw invitationInvalid();
  }
  const invited = await app.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', invitation.userId)
    .where('username', '=', canonicalUsername(username))
    .where('disabled', '=', 0)
    .execute();
  const isUsed = invitation.usedAt !== null;
  const isRepeat =
    invited.length > 0 && (await isLatestOf(app.db, invitation, deviceId));
  if (isUsed && !isRepeat) {
    throw invitationUsed();
  }
  if (!isUsed && invitation.expiresAt <= app.now()) {
    throw new ApiError(
      410,
      'invitation_expired',
      'This invitation has expired. Ask for a new one.',
    );
  }
  const [user] = await usersWithPassword(invited, password);
  await app.db
    .transaction()
    .execute(trx => spendInvitation(trx, invitation, deviceId, app.now()));
  await app.recheckSockets(user.tenantId);
  return user;
}
