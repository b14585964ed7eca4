import { ApiError } from '../errors.js';
import { setDownload } from '../http/download.js';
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
} from '../http/schemas.js';
import { describeShipment } from './describe.js';
import { dismissChange, listChanged, noteFetched } from './fetchedFiles.js';
import { fileStream, FORMATS } from './file.js';
import { readSummary } from './summary.js';

const PARTY = objectOf(
  { gln: TEXT },
  { name: TEXT, address: { type: 'object', additionalProperties: TEXT } },
);
const LINES = listOf(
  objectOf({ gtin: TEXT, quantity: INTEGER }, { lot: TEXT, expiry: TEXT }),
);
const SUMMARY = objectOf({
  docNumber: TEXT,
  orderNumber: orNull(TEXT),
  eventTime: TIME,
  companyName: TEXT,
  source: PARTY,
  destination: PARTY,
  products: listOf(objectOf({ gtin: TEXT, name: TEXT })),
  groups: listOf(
    objectOf({ cases: INTEGER, unknown: INTEGER, lines: LINES }, { key: TEXT }),
  ),
  totals: LINES,
  codeCount: INTEGER,
  uncommissioned: INTEGER,
  links: INTEGER,
  fetchedAt: TIME_OR_NULL,
  changed: BOOLEAN,
});

export default function shipments(app, route) {
  route(
    'GET',
    '/events/:id/shipment',
    {
      summary: "A shipment's packing list, and notes on its file",
      params: BY_ID,
      reply: SUMMARY,
    },
    async (tenantId, { params }) =>
      withIsoTimes(await readSummary(app, tenantId, params.id)),
  );

  route(
    'GET',
    '/events/:id/epcis',
    {
      summary: "A shipment's file for its customer: EPCIS 1.2 XML or 2.0 JSON",
      params: BY_ID,
      querystring: objectOf(
        {},
        { format: { ...TEXT, enum: Object.keys(FORMATS), default: 'xml' } },
      ),
      reply: TEXT,
    },
    async (tenantId, { method, params, query }, reply) => {
      const shipment = await describeShipment(app, tenantId, params.id);
      if (shipment.codes.length === 0) {
        const cause = shipment.event.voided
          ? 'This shipment has been voided'
          : 'This shipment took no goods';
        throw new ApiError(
          409,
          'nothing_shipped',
          `${cause}, so it has no file.`,
        );
      }
      const format = FORMATS[query.format];

      const stream = await fileStream(app, tenantId, shipment, {
        format,
        onWritten: () =>
          method === 'GET' && noteFetched(app, tenantId, shipment),
      });
      setDownload(
        reply,
        format.type,
        `${shipment.event.docNumber}.${query.format}`,
      );
      return stream;
    },
  );

  route(
    'GET',
    '/shipments/changed',
    {
      summary: 'Shipments that have changed since their file was fetched',
      reply: listOf(objectOf({ id: TEXT, docNumber: TEXT })),
    },
    tenantId => listChanged(app, tenantId),
  );

  route(
    'DELETE',
    '/shipments/changed/:id',
    { summary: 'Take a changed shipment off that list', params: BY_ID },
    (tenantId, { params }) => dismissChange(app, tenantId, params.id),
  );
}
