import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../core/limits.js';
import { inGroups, readableSecret } from '../accounts/secrets.js';
import { inTransaction } from '../db/transaction.js';
import { ApiError, invalid } from '../errors.js';
import { findOwned, revokeOwned } from './rows.js';

const CODE_LENGTH = 12;
const DEFAULT_LIFE_MS = 7 * DAY_MS;

/** A code as it is stored, however it was typed. */
export const canonicalCode = typed =>
  inGroups(
    typed
      .toUpperCase()
      .replace(/[\s\p{Pd}]/gu, '')
      .replaceAll('O', '0')
      .replace(/[IL]/g, '1'),
  );

/** Lets one operator enrol one device at one location. */
export async function addInvitation(app, tenantId, fields) {
  const { userId, locationId } = fields;
  const { expiresAt = app.now() + DEFAULT_LIFE_MS } = fields;
  const user = await findOwned(app.db, 'users', {
    tenantId,
    id: userId,
    thing: 'user',
  });
  if (user.role !== 'operator' || user.disabled) {
    throw invalid(
      'Only an operator who is not disabled can be invited.',
      'userId',
    );
  }
  await findOwned(app.db, 'locations', {
    tenantId,
    id: locationId,
    thing: 'location',
  });
  const invitation = {
    id: randomUUID(),
    code: readableSecret(CODE_LENGTH),
    userId,
    locationId,
    createdAt: app.now(),
    expiresAt,
  };
  await app.db
    .insertInto('invitations')
    .values({ ...invitation, tenantId })
    .execute();
  return invitation;
}

export const revokeInvitation = ({ db: database, now }, tenantId, id) =>
  inTransaction(database, async db => {
    const which = { tenantId, id, thing: 'invitation' };
    // The write comes first, so that an enrolment cannot slip in after the check.
    await revokeOwned({ db, now }, 'invitations', which);
    const { usedAt, deviceId } = await findOwned(db, 'invitations', which);
    if (usedAt) {
      throw new ApiError(
        409,
        'invitation_used',
        `Already used: revoke the phone under Devices. Its ID is ${deviceId}.`,
      );
    }
  });
