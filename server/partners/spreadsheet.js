import { listLocations } from '../company/locations.js';
import {
  listPartners,
  newPartnerRow,
  requireOutside,
} from '../company/partners.js';
import { upsertRows } from '../db/batches.js';
import { invalid } from '../errors.js';
import { quoted } from '../input/quoted.js';
import { readGln } from '../input/values.js';
import { mapRows } from '../spreadsheets/rows.js';
import { readPartnerDetails } from './values.js';

const optional = (title, ...fallbacks) => ({
  titles: [title],
  fallbacks,
  optional: true,
});

const COLUMNS = {
  gln: {
    titles: ['GLN', 'Global Location Number'],
    fallbacks: ['Partner GLN', 'Código GLN', 'Punto operacional'],
  },
  name: {
    titles: ['Name', 'Partner name'],
    fallbacks: [
      'Partner',
      'Company',
      'Company name',
      'Customer',
      'Supplier',
      'Nombre',
      'Razón social',
      'Empresa',
      'Cliente',
      'Proveedor',
    ],
  },
  streetAddressOne: optional(
    'Street',
    'Address',
    'Address 1',
    'Dirección',
    'Calle',
  ),
  streetAddressTwo: optional(
    'Second line',
    'Street 2',
    'Address 2',
    'Dirección 2',
  ),
  city: optional('City', 'Town', 'Ciudad', 'Población', 'Localidad'),
  state: optional('State', 'Province', 'Region', 'Provincia'),
  postalCode: optional(
    'Postal code',
    'Postcode',
    'ZIP',
    'ZIP code',
    'Código postal',
    'CP',
  ),
  countryCode: optional('Country', 'Country code', 'País'),
};

const addressLine = ({ address }) => Object.values(address).join(', ');

function changeOf(partner, before) {
  const { gln, name } = partner;
  if (!before) {
    return { action: 'added', name, detail: gln };
  }
  const differences = [
    before.name !== name && `was named ${quoted(before.name)}`,
    JSON.stringify(before.address) !== JSON.stringify(partner.address) &&
      `address was ${addressLine(before) || 'none'}`,
  ].filter(Boolean);
  return {
    action: differences.length > 0 ? 'changed' : 'unchanged',
    name,
    detail: [gln, ...differences].join('; '),
  };
}

const write = ({ db, tenantId }, partners) =>
  upsertRows(
    db,
    'partners',
    partners.map(partner => newPartnerRow(tenantId, partner)),
    { key: ['tenantId', 'gln'], updated: ['name', 'address'] },
  );

/** Adds the file's partners and changes known ones. A column that it lacks changes nothing. */
async function plan(scope, rows) {
  const locations = await listLocations(scope, scope.tenantId);
  const stored = new Map(
    (await listPartners(scope, scope.tenantId)).map(one => [one.gln, one]),
  );
  const firstRows = new Map();
  const partners = mapRows(rows, (texts, row) => {
    const gln = readGln('gln', texts.gln);
    requireOutside(locations, gln);
    if (firstRows.has(gln)) {
      throw invalid(`GLN ${gln} is also in row ${firstRows.get(gln)}.`);
    }
    firstRows.set(gln, row);
    const address = { ...stored.get(gln)?.address, ...texts };
    return { gln, ...readPartnerDetails({ name: texts.name, address }) };
  }).map(({ value }) => value);
  const changes = partners.map(item => ({
    item,
    ...changeOf(item, stored.get(item.gln)),
  }));
  return { changes, write: differing => write(scope, differing) };
}

export const PARTNER_IMPORT = { columns: COLUMNS, plan };
