import { randomUUID } from 'node:crypto';
import { hashToken, newToken } from '../accounts/secrets.js';
import { checkedName, revokeOwned } from './rows.js';

/** Only its hash is kept, so `token` can be shown just this once. */
export async function addEpcisToken(app, tenantId, { name }) {
  const token = newToken();
  const record = {
    id: randomUUID(),
    name: checkedName(name),
    createdAt: app.now(),
  };
  await app.db
    .insertInto('epcisTokens')
    .values({ ...record, tenantId, tokenHash: hashToken(token) })
    .execute();
  return { ...record, token };
}

export async function revokeEpcisToken(app, tenantId, id) {
  await revokeOwned(app, 'epcisTokens', { tenantId, id, thing: 'token' });
}
