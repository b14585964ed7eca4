import { randomUUID } from 'node:crypto';
import { invalid } from '../errors.js';
import { MAX_NAME_LENGTH } from '../input/values.js';
import { listLocations } from './locations.js';
import { insertNew } from './rows.js';

/** The parts of an address, named as GS1's master data names them. Each is optional. */
export const ADDRESS_FIELDS = [
  'streetAddressOne',
  'streetAddressTwo',
  'city',
  'state',
  'postalCode',
  'countryCode',
];

const fromRow = ({ id, gln, name, address }) => ({
  id,
  gln,
  name,
  address: JSON.parse(address),
});

export const newPartnerRow = (tenantId, { gln, name, address = {} }) => ({
  id: randomUUID(),
  tenantId,
  gln,
  name,
  address: JSON.stringify(address),
});

/** All of the company's suppliers and customers, or those with one of `glns`. */
export async function listPartners({ db }, tenantId, glns) {
  if (glns?.length === 0) {
    return [];
  }
  const rows = await db
    .selectFrom('partners')
    .selectAll()
    .where('tenantId', '=', tenantId)
    .$if(Boolean(glns), query => query.where('gln', 'in', glns))
    .orderBy('name')
    .orderBy('gln')
    .execute();
  return rows.map(fromRow);
}

// One GLN as both would make a transfer between sites look like a sale.
export function requireOutside(locations, gln) {
  const site = locations.find(location => location.gln === gln);
  if (site) {
    throw invalid(`GLN ${gln} is your own location, ${site.name}.`, 'gln');
  }
}

export async function addPartner({ db }, tenantId, partner) {
  requireOutside(await listLocations({ db }, tenantId), partner.gln);
  const row = newPartnerRow(tenantId, partner);
  await insertNew(db, 'partners', row, {
    clash: `There is already a partner with the GLN ${partner.gln}.`,
    field: 'gln',
  });
  return fromRow(row);
}

/**
 * Takes a name and an address from a partner's own file. An unknown partner is
 * added, and a known one gets the address only if it has none.
 */
export async function fillInPartner({ db }, tenantId, { gln, name, address }) {
  const locations = await listLocations({ db }, tenantId);
  if (locations.some(location => location.gln === gln)) {
    return;
  }
  const row = newPartnerRow(tenantId, {
    gln,
    name: name.slice(0, MAX_NAME_LENGTH).toWellFormed(),
    address,
  });
  await db
    .insertInto('partners')
    .values(row)
    .onConflict(conflict =>
      conflict
        .columns(['tenantId', 'gln'])
        .doUpdateSet({ address: row.address })
        .where('partners.address', '=', '{}'),
    )
    .execute();
}
