import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../core/limits.js';
import { inGroups, readableSecret } from '../accounts/secrets.js';
import { invalid } from '../errors.js';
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

export async function revokeInvitation(app, tenantId, id) {
  await revokeOwned(app, 'invitations', { tenantId, id, thing: 'invitation' });
}
