import { withIsoTimes } from '../../http/isoTimes.js';
import {
  BOOLEAN,
  BY_ID,
  listOf,
  objectOf,
  orNull,
  TEXT,
  TIME,
  TIME_OR_NULL,
  TYPED,
} from '../../http/schemas.js';
import {
  addEpcisToken,
  listEpcisTokens,
  revokeEpcisToken,
} from '../epcisTokens.js';

const TOKEN = objectOf({
  id: TEXT,
  name: TEXT,
  partnerId: orNull(TEXT),
  partnerName: orNull(TEXT),
  wholeCompany: BOOLEAN,
  createdAt: TIME,
  revokedAt: TIME_OR_NULL,
});

export default function epcisTokens(app, route) {
  route(
    'GET',
    '/epcis/tokens',
    { summary: 'List EPCIS tokens', reply: listOf(TOKEN) },
    async tenantId => (await listEpcisTokens(app, tenantId)).map(withIsoTimes),
  );

  route(
    'POST',
    '/epcis/tokens',
    {
      summary:
        'Issue an EPCIS token for one partner or the whole company, shown only in this reply',
      body: objectOf(
        { name: TYPED },
        { partnerId: TYPED, wholeCompany: BOOLEAN },
      ),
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
