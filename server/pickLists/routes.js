import { changeCatalogue, deleteFromCatalogue } from '../catalogue/change.js';
import { withIsoTimes } from '../http/isoTimes.js';
import {
  BOOLEAN,
  BY_ID,
  INTEGER,
  listOf,
  objectOf,
  orNull,
  TEXT,
  TIME,
  TIME_OR_NULL,
  TYPED,
} from '../http/schemas.js';
import { offerImport } from '../spreadsheets/importRoute.js';
import { closeShort } from './changes.js';
import { findPickLines, findProgress, listProgress } from './queries.js';
import { savePickList } from './save.js';
import { PICK_LIST_IMPORT } from './spreadsheet.js';

const LINES = listOf(
  objectOf({ gtin: TEXT, expectedQty: INTEGER, scannedQty: INTEGER }),
);

const PICK_LIST = objectOf({
  id: TEXT,
  name: TEXT,
  op: TEXT,
  locationGln: TEXT,
  counterpartGln: orNull(TEXT),
  orderNumber: orNull(TEXT),
  status: { ...TEXT, enum: ['open', 'picked', 'closed'] },
  lines: LINES,
  createdAt: TIME,
  closedAt: TIME_OR_NULL,
});

const PICK = objectOf({
  id: TEXT,
  docNumber: TEXT,
  eventTime: TIME,
  lines: LINES,
  unlisted: INTEGER,
  closesList: BOOLEAN,
  voided: BOOLEAN,
});

const PLACE = { ...TYPED, description: 'A GLN or a name' };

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
  { counterpart: PLACE, orderNumber: TYPED },
);

export default function pickLists(app, route) {
  const save = (tenantId, { body, params }) =>
    changeCatalogue(app, tenantId, scope =>
      savePickList(scope, body, params.id),
    );

  route(
    'GET',
    '/picklists',
    {
      summary: 'List open picking lists, then the latest that have ended',
      reply: listOf(PICK_LIST),
    },
    async tenantId => (await listProgress(app, tenantId)).map(withIsoTimes),
  );

  route(
    'GET',
    '/picklists/:id',
    {
      summary: 'A picking list, with its events',
      params: BY_ID,
      reply: objectOf({ ...PICK_LIST.properties, events: listOf(PICK) }),
    },
    async (tenantId, { params }) => {
      const list = await findProgress(app, tenantId, params.id);
      return withIsoTimes({ ...list, events: list.events.map(withIsoTimes) });
    },
  );

  route(
    'GET',
    '/events/:id/picklines',
    {
      summary: "An event's PickLines, and the list that it counts for",
      params: BY_ID,
      reply: objectOf(
        { lines: LINES },
        { list: objectOf({ id: TEXT, name: TEXT }) },
      ),
    },
    (tenantId, { params }) => findPickLines(app, tenantId, params.id),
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
    'POST',
    '/picklists/:id/close',
    { summary: 'Close a picking list short', params: BY_ID },
    (tenantId, { params }) =>
      changeCatalogue(app, tenantId, scope => closeShort(scope, params.id)),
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
