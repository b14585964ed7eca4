import { BY_ID, listOf, objectOf, TYPED } from '../../http/schemas.js';
import { readName } from '../../input/values.js';
import {
  addLocation,
  changeLocation,
  listLocations,
  LOCATION_SCHEMA,
} from '../locations.js';

const DETAILS = { name: TYPED, type: LOCATION_SCHEMA.properties.type };

export default function locations(app, route) {
  route(
    'GET',
    '/locations',
    { summary: 'List locations', reply: listOf(LOCATION_SCHEMA) },
    tenantId => listLocations(app, tenantId),
  );

  route(
    'POST',
    '/locations',
    {
      summary: 'Add a location',
      body: objectOf({ ...DETAILS, gln: TYPED }),
      reply: LOCATION_SCHEMA,
    },
    (tenantId, { body }) =>
      addLocation(app, tenantId, {
        gln: body.gln.replace(/\s/g, ''),
        name: body.name,
        type: body.type,
      }),
  );

  route(
    'PUT',
    '/locations/:id',
    {
      summary: "Change a location's name or type",
      params: BY_ID,
      body: objectOf({}, DETAILS),
    },
    (tenantId, { params, body: { name, type } }) =>
      changeLocation(app, tenantId, params.id, {
        name: name === undefined ? undefined : readName('name', name),
        type,
      }),
  );
}
