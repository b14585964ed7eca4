import { randomUUID } from 'node:crypto';
import { folded } from '../../core/folded.js';
import { isGln } from '../../core/gs1/index.js';
import { ApiError, invalid } from '../errors.js';
import { objectOf, TEXT } from '../http/schemas.js';
import { readName } from '../input/values.js';
import { CONFIG_CHANGED } from './context.js';
import { exclusively } from './exclusively.js';
import { insertNew, updateOwned } from './rows.js';

const LOCATION_TYPES = ['factory', 'warehouse', 'distribution'];

export const LOCATION_SCHEMA = objectOf({
  id: TEXT,
  gln: TEXT,
  name: TEXT,
  type: { ...TEXT, enum: LOCATION_TYPES },
});

// Phones and spreadsheets tell locations apart by name.
async function requireOwnName(db, tenantId, { id, name }) {
  const namesake = (await listLocations({ db }, tenantId)).find(
    place => place.id !== id && folded(place.name) === folded(name),
  );
  if (namesake) {
    throw new ApiError(
      409,
      'already_exists',
      `There is already a location named "${namesake.name}".`,
      { field: 'name' },
    );
  }
}

// The partner's token would read every shipment to the site.
async function requireNoPartner(db, tenantId, gln) {
  const partner = await db
    .selectFrom('partners')
    .select('name')
    .where(eb => eb.and({ tenantId, gln }))
    .executeTakeFirst();
  if (partner) {
    throw invalid(
      `GLN ${gln} belongs to your partner ${partner.name}. Delete that partner first.`,
      'gln',
    );
  }
}

export async function addLocation(app, tenantId, { gln, name, type }) {
  if (!isGln(gln)) {
    throw invalid(
      'A GLN has 13 digits, and its check digit must be right.',
      'gln',
    );
  }
  if (Number(gln) === 0) {
    throw invalid('A GLN cannot be only zeros.', 'gln');
  }
  if (!LOCATION_TYPES.includes(type)) {
    throw invalid(
      `The type must be one of: ${LOCATION_TYPES.join(', ')}.`,
      'type',
    );
  }
  const location = {
    id: randomUUID(),
    gln,
    name: readName('name', name),
    type,
  };
  await exclusively(app.db, tenantId, async db => {
    await requireNoPartner(db, tenantId, gln);
    await insertNew(
      db,
      'locations',
      { ...location, tenantId },
      {
        clash: `There is already a location with the GLN ${gln}.`,
        field: 'gln',
      },
    );
    await requireOwnName(db, tenantId, location);
  });
  await app.notify(tenantId, CONFIG_CHANGED);
  return location;
}

/** Changes the name, the type or both. */
export async function changeLocation(app, tenantId, id, { name, type }) {
  await exclusively(app.db, tenantId, async db => {
    const location = { tenantId, id, thing: 'location' };
    await updateOwned(db, 'locations', location, { id, name, type });
    if (name) {
      await requireOwnName(db, tenantId, { id, name });
    }
  });
  await app.notify(tenantId, CONFIG_CHANGED);
}

export const listLocations = (app, tenantId) =>
  app.db
    .selectFrom('locations')
    .select(['id', 'gln', 'name', 'type'])
    .where('tenantId', '=', tenantId)
    .orderBy('name')
    .orderBy('gln')
    .execute();
