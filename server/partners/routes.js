import { changeCatalogue, deleteFromCatalogue } from '../catalogue/change.js';
import {
  addPartner,
  ADDRESS_FIELDS,
  listPartners,
} from '../company/partners.js';
import { updateOwned } from '../company/rows.js';
import { BY_ID, listOf, objectOf, TEXT, TYPED } from '../http/schemas.js';
import { offerImport } from '../spreadsheets/importRoute.js';
import { PARTNER_IMPORT } from './spreadsheet.js';
import { readPartner, readPartnerDetails } from './values.js';

const address = objectOf(
  {},
  Object.fromEntries(ADDRESS_FIELDS.map(part => [part, TYPED])),
);
const PARTNER = objectOf({ id: TEXT, gln: TEXT, name: TEXT, address });

export default function partners(app, route) {
  route(
    'GET',
    '/partners',
    { summary: 'List suppliers and customers', reply: listOf(PARTNER) },
    tenantId => listPartners(app, tenantId),
  );

  route(
    'POST',
    '/partners',
    {
      summary: 'Add a supplier or customer',
      body: objectOf({ gln: TYPED, name: TYPED }, { address }),
      reply: PARTNER,
    },
    (tenantId, { body }) =>
      changeCatalogue(app, tenantId, scope =>
        addPartner(scope, tenantId, readPartner(body)),
      ),
  );

  route(
    'PUT',
    '/partners/:id',
    {
      summary: "Change a partner's name and address",
      params: BY_ID,
      body: objectOf({ name: TYPED }, { address }),
    },
    async (tenantId, { params: { id }, body }) => {
      const details = readPartnerDetails(body);
      await changeCatalogue(app, tenantId, ({ db }) =>
        updateOwned(
          db,
          'partners',
          { tenantId, id, thing: 'partner' },
          { ...details, address: JSON.stringify(details.address) },
        ),
      );
    },
  );

  route(
    'DELETE',
    '/partners/:id',
    { summary: 'Delete a partner and its tokens', params: BY_ID },
    (tenantId, { params }) =>
      deleteFromCatalogue(app, tenantId, {
        table: 'partners',
        column: 'id',
        value: params.id,
        thing: 'partner',
      }),
  );

  offerImport(app, route, {
    path: '/partners/import',
    summary: 'Add and update partners from a spreadsheet',
    ...PARTNER_IMPORT,
  });
}
