import { randomUUID } from 'node:crypto';
import { hashToken, newToken } from '../accounts/secrets.js';
import { invalid } from '../errors.js';
import { readName } from '../input/values.js';
import { findOwned, revokeOwned } from './rows.js';

/**
 * A token is for one partner or, by explicit choice, for the whole company. Only
 * its hash is kept, so `token` can be shown just this once.
 */
export async function addEpcisToken(
  app,
  tenantId,
  { name, partnerId, wholeCompany = false },
) {
  if (Boolean(partnerId) === wholeCompany) {
    throw invalid(
      'A token is for either one partner ("partnerId") or the whole company ("wholeCompany": true).',
      'partnerId',
    );
  }
  if (partnerId) {
    await findOwned(app.db, 'partners', {
      tenantId,
      id: partnerId,
      thing: 'partner',
    });
  }
  const token = newToken();
  const id = randomUUID();
  await app.db
    .insertInto('epcisTokens')
    .values({
      id,
      tenantId,
      name: readName('name', name),
      partnerId: partnerId || null,
      wholeCompany: Number(wholeCompany),
      tokenHash: hashToken(token),
      createdAt: app.now(),
    })
    .execute();
  return { id, token };
}

const withPartners = db =>
  db
    .selectFrom('epcisTokens')
    .leftJoin('partners', 'partners.id', 'epcisTokens.partnerId');

/** A token from before scopes has neither `partnerId` nor `wholeCompany`. */
export async function listEpcisTokens({ db }, tenantId) {
  const rows = await withPartners(db)
    .select(['epcisTokens.id', 'epcisTokens.name', 'epcisTokens.createdAt'])
    .select(['revokedAt', 'wholeCompany', 'partnerId'])
    .select('partners.name as partnerName')
    .where('epcisTokens.tenantId', '=', tenantId)
    .orderBy('epcisTokens.createdAt', 'desc')
    .execute();
  return rows.map(row => ({ ...row, wholeCompany: row.wholeCompany === 1 }));
}

/**
 * What a live token opens: `{ tenantId, partnerId, partnerGln }`. The last two
 * are null for the whole company.
 */
export const scopeOfEpcisToken = ({ db }, token) =>
  withPartners(db)
    .select(['epcisTokens.tenantId', 'partnerId', 'partners.gln as partnerGln'])
    .where('tokenHash', '=', hashToken(token))
    .where('revokedAt', 'is', null)
    .where(eb => eb('partnerId', 'is not', null).or('wholeCompany', '=', 1))
    .executeTakeFirst();

export async function revokeEpcisToken(app, tenantId, id) {
  await revokeOwned(app, 'epcisTokens', { tenantId, id, thing: 'token' });
}
