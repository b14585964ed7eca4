import { randomUUID } from 'node:crypto';
import { isGln } from '../../core/gs1/index.js';
import { invalid } from '../errors.js';
import { objectOf, TEXT } from '../http/schemas.js';
import { CONFIG_CHANGED } from './context.js';
import { checkedName, insertNew } from './rows.js';

const LOCATION_TYPES = ['factory', 'warehouse', 'distribution'];

export const LOCATION_SCHEMA = objectOf({
  id: TEXT,
  gln: TEXT,
  name: TEXT,
  type: { ...TEXT, enum: LOCATION_TYPES },
});

export async function addLocation(app, tenantId, { gln, name, type }) {
  if (!isGln(gln)) {
    throw invalid(
      'A GLN has 13 digits, and its check digit must be right.',
      'gln',
    );
  }
  if (!LOCATION_TYPES.includes(type)) {
    throw invalid(
      `The type must be one of: ${LOCATION_TYPES.join(', ')}.`,
      'type',
    );
  }
  const location = { id: randomUUID(), gln, name: checkedName(name), type };
  await insertNew(
    app.db,
    'locations',
    { ...location, tenantId },
    { clash: `There is already a location with the GLN ${gln}.`, field: 'gln' },
  );
  await app.notify(tenantId, CONFIG_CHANGED);
  return location;
}

export const listLocations = (app, tenantId) =>
  app.db
    .selectFrom('locations')
    .select(['id', 'gln', 'name', 'type'])
    .where('tenantId', '=', tenantId)
    .orderBy('name')
    .orderBy('gln')
    .execute();
