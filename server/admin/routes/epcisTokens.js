import { addEpcisToken, revokeEpcisToken } from '../../company/epcisTokens.js';
import { listOf, objectOf, TEXT, TIME } from '../../http/schemas.js';
import { BY_ID, TIME_OR_NULL, TYPED, withIsoTimes } from '../schemas.js';

const TOKEN = {
  id: TEXT,
  name: TEXT,
  createdAt: TIME,
  revokedAt: TIME_OR_NULL,
};

export default function epcisTokens(app, route) {
  route(
    'GET',
    '/epcis/tokens',
    { summary: 'List read-only EPCIS tokens', reply: listOf(objectOf(TOKEN)) },
    async tenantId => {
      const rows = await app.db
        .selectFrom('epcisTokens')
        .select(Object.keys(TOKEN))
        .where('tenantId', '=', tenantId)
        .orderBy('createdAt', 'desc')
        .execute();
      return rows.map(withIsoTimes);
    },
  );

  route(
    'POST',
    '/epcis/tokens',
    {
      summary: 'Issue a read-only EPCIS token, shown only in this reply',
      body: objectOf({ name: TYPED }),
      reply: objectOf({ id: TEXT, token: TEXT }),
    },
    (tenantId, { body }) => addEpcisToken(app, tenantId, body),
  );

  route(
    'DELETE',
    '/epcis/tokens/:id',
    { summary: 'Revoke an EPCIS token', params: BY_ID },
    (tenantId, { params }) => revokeEpcisToken(app, tenantId, params.id),
  );
}
