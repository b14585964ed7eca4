import { changeCatalogue } from '../catalogue/change.js';
import { withIsoTimes } from '../http/isoTimes.js';
import {
  BY_ID,
  listOf,
  objectOf,
  orNull,
  TEXT,
  TIME,
  TIME_OR_NULL,
  TYPED,
} from '../http/schemas.js';
import { readGln, readGtin, readLot, readRemark } from '../input/values.js';
import {
  allHolds,
  changeHold,
  HOLD_FIELDS,
  liftHold,
  placeHold,
} from './holds.js';

const HOLD = objectOf({
  ...HOLD_FIELDS,
  placedByName: TEXT,
  placedAt: TIME,
  liftedByName: orNull(TEXT),
  liftedAt: TIME_OR_NULL,
});

const ALLOWED = {
  allowedGlns: {
    ...listOf(TYPED),
    maxItems: 100,
    description: 'The sites and partners to which the lot may still be shipped',
  },
};

const termsOf = ({ reason, allowedGlns }) => ({
  reason: reason === undefined ? undefined : readRemark('reason', reason),
  allowedGlns: allowedGlns?.map(gln => readGln('allowedGlns', gln)),
});

export default function holds(app, route) {
  route(
    'GET',
    '/holds',
    { summary: 'List standing holds, then lifted ones', reply: listOf(HOLD) },
    async tenantId => (await allHolds(app, tenantId)).map(withIsoTimes),
  );

  route(
    'POST',
    '/holds',
    {
      summary: 'Put a lot on hold',
      body: objectOf({ gtin: TYPED, lot: TYPED, reason: TYPED }, ALLOWED),
      reply: BY_ID,
    },
    (tenantId, { auth, body }) =>
      changeCatalogue(app, tenantId, scope =>
        placeHold(scope, auth.userId, {
          gtin: readGtin('gtin', body.gtin),
          lot: readLot('lot', body.lot),
          ...termsOf(body),
        }),
      ),
  );

  route(
    'PATCH',
    '/holds/:id',
    {
      summary: "Change a hold's reason or allowed destinations",
      params: BY_ID,
      body: objectOf({}, { reason: TYPED, ...ALLOWED }),
    },
    (tenantId, { params, body }) =>
      changeCatalogue(app, tenantId, scope =>
        changeHold(scope, params.id, termsOf(body)),
      ),
  );

  route(
    'DELETE',
    '/holds/:id',
    { summary: 'Lift a hold', params: BY_ID },
    (tenantId, { auth, params }) =>
      changeCatalogue(app, tenantId, scope =>
        liftHold(scope, auth.userId, params.id),
      ),
  );
}
