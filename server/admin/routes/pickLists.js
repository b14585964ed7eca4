import { listOf, objectOf, TEXT, TIME } from '../../http/schemas.js';
import { changeCatalogue, deleteFromCatalogue } from '../catalogue/change.js';
import { PICK_LIST_IMPORT, savePickList } from '../catalogue/pickLists.js';
import {
  BY_ID,
  INTEGER,
  orNull,
  TIME_OR_NULL,
  TYPED,
  withIsoTimes,
} from '../schemas.js';
import { offerImport } from './importing.js';

const PICK_LIST = objectOf({
  id: TEXT,
  name: TEXT,
  op: TEXT,
  locationGln: TEXT,
  counterpartGln: orNull(TEXT),
  lines: listOf(objectOf({ gtin: TEXT, expectedQty: INTEGER })),
  createdAt: TIME,
  closedAt: TIME_OR_NULL,
});

const PLACE = { ...TYPED, description: "A GLN or a location's name" };

const TYPED_LIST = objectOf(
  {
    name: TYPED,
    op: TYPED,
    location: PLACE,
    lines: {
      ...listOf(objectOf({ gtin: TYPED, quantity: TYPED })),
      minItems: 1,
    },
  },
  { counterpart: PLACE },
);

const PICKED_LISTS_SHOWN = 200;

async function listPickLists(db, tenantId) {
  const owned = db
    .selectFrom('pickLists')
    .innerJoin('locations', 'locations.id', 'pickLists.locationId')
    .selectAll('pickLists')
    .select('locations.gln as locationGln')
    .where('pickLists.tenantId', '=', tenantId);
  const open = await owned
    .where('closedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('pickLists.name')
    .execute();
  const picked = await owned
    .where('closedAt', 'is not', null)
    .orderBy('closedAt', 'desc')
    .limit(PICKED_LISTS_SHOWN)
    .execute();
  return [...open, ...picked].map(row =>
    withIsoTimes({ ...row, lines: JSON.parse(row.lines) }),
  );
}

export default function pickLists(app, route) {
  const save = (tenantId, { body, params }) =>
    changeCatalogue(app, tenantId, scope =>
      savePickList(scope, body, params.id),
    );

  route(
    'GET',
    '/picklists',
    {
      summary: 'List open picking lists, then the latest picked ones',
      reply: listOf(PICK_LIST),
    },
    tenantId => listPickLists(app.db, tenantId),
  );

  route(
    'POST',
    '/picklists',
    { summary: 'Add a picking list', body: TYPED_LIST, reply: BY_ID },
    save,
  );

  route(
    'PUT',
    '/picklists/:id',
    {
      summary: 'Change an open picking list',
      params: BY_ID,
      body: TYPED_LIST,
      reply: BY_ID,
    },
    save,
  );

  route(
    'DELETE',
    '/picklists/:id',
    { summary: 'Delete a picking list', params: BY_ID },
    (tenantId, { params }) =>
      deleteFromCatalogue(app, tenantId, {
        table: 'pickLists',
        column: 'id',
        value: params.id,
        thing: 'picking list',
      }),
  );

  offerImport(app, route, {
    path: '/picklists/import',
    summary: 'Add and replace picking lists from a spreadsheet',
    ...PICK_LIST_IMPORT,
  });
}
