import { labelOf, partsOf } from '../../core/gs1/index.js';
import { whereaboutsOf } from '../../core/whereabouts.js';
import { placeNames } from '../company/placeNames.js';
import { shownEvent } from '../events/shownEvent.js';
import {
  INTEGER,
  listOf,
  objectOf,
  RECORD,
  TEXT,
  TYPED,
} from '../http/schemas.js';
import { CODE } from '../input/readCode.js';
import { CSV_FILE, sendCsv } from '../spreadsheets/writeCsv.js';
import { traceLot, unitsOfLot } from './trace.js';
import { whichLot } from './whichLot.js';

const WHICH = objectOf(
  {},
  {
    gtin: TYPED,
    code: {
      ...CODE,
      description: "In place of gtin: a label, or a product's name",
    },
    lot: { ...TYPED, description: 'Not needed with a label of the lot' },
  },
);

const PLACE = { gln: TEXT, state: TEXT, count: INTEGER };

const TRACE = objectOf(
  {
    gtin: TEXT,
    gtins: listOf(TEXT),
    lot: TEXT,
    expiries: listOf(TEXT),
    origins: listOf(objectOf({ gln: TEXT, count: INTEGER })),
    places: listOf(objectOf(PLACE)),
    containers: listOf(objectOf({ ...PLACE, keys: listOf(TEXT) })),
    movements: listOf(RECORD),
    similarLots: listOf(TEXT),
  },
  { name: TEXT },
);

const labelOrNone = key => key && labelOf(key);

const unitColumns = ({ name, lot }, names, sites) => ({
  Code: unit => labelOf(unit.key),
  Product: () => name,
  GTIN: unit => unit.gtin,
  Serial: unit => partsOf(unit.key).serial,
  Lot: () => lot,
  Expiry: unit => unit.expiry,
  Units: unit => unit.count,
  State: unit => whereaboutsOf(unit, sites.has(unit.gln)),
  Place: unit => names.get(unit.gln),
  GLN: unit => unit.gln,
  Container: unit => labelOrNone(unit.containers[0]),
  'Outermost container': unit => labelOrNone(unit.containers.at(-1)),
  Shipment: ({ shipment }) => shipment?.docNumber,
  'Shipped at': ({ shipment }) => shipment && new Date(shipment.eventTime),
  'Came from': unit => names.get(unit.originGln) ?? unit.originGln,
});

export default function lots(app, route) {
  route(
    'GET',
    '/lots',
    {
      summary: 'Where a lot came from and where it is',
      querystring: WHICH,
      reply: TRACE,
    },
    async (tenantId, { query }) => {
      const lot = await whichLot(app, tenantId, query);
      const trace = await app.ledger.read(tenantId, scope =>
        traceLot(scope, lot),
      );
      return { ...lot, ...trace, movements: trace.movements.map(shownEvent) };
    },
  );

  route(
    'GET',
    '/lots.csv',
    {
      summary: 'Every code of a lot, with its place',
      querystring: WHICH,
      reply: CSV_FILE,
    },
    async (tenantId, { query }, reply) => {
      const lot = await whichLot(app, tenantId, query);
      const names = await placeNames(app, tenantId);
      return app.ledger.read(tenantId, async scope =>
        sendCsv(
          reply,
          `lot-${lot.lot}`,
          unitColumns(lot, names, scope.sites),
          await unitsOfLot(scope, lot),
        ),
      );
    },
  );
}
