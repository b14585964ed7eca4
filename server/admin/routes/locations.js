import {
  addLocation,
  changeLocation,
  listLocations,
  LOCATION_SCHEMA,
} from '../../company/locations.js';
import { listOf, objectOf } from '../../http/schemas.js';
import { BY_ID, TYPED } from '../schemas.js';
import { readName } from '../values.js';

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
        name: readName('name', body.name),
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
