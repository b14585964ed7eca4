import { epcUri, glnUri, partsOf, sgtinKey } from '../../core/index.js';
import { listLocations } from '../company/locations.js';
import { listPartners } from '../company/partners.js';
import { findOwners } from '../company/products.js';
import { inSlices, runSlice } from '../work/slices.js';

/** `{ gtin, name }` for those of some GTINs that are in the catalogue, as main or alternate. */
async function readProducts(app, tenantId, gtins) {
  const owners = await findOwners(app, tenantId, gtins);
  return gtins
    .filter(gtin => owners.has(gtin))
    .map(gtin => ({ gtin, name: owners.get(gtin).name }));
}

async function readParties(app, tenantId, { siteGln, counterpartGln }) {
  const { name: companyName } = await app.db
    .selectFrom('tenants')
    .select('name')
    .where('id', '=', tenantId)
    .executeTakeFirstOrThrow();
  const sites = await listLocations(app, tenantId);
  const partners = await listPartners(app, tenantId, [counterpartGln]);
  const [source, destination] = [siteGln, counterpartGln].map(
    gln => [...sites, ...partners].find(party => party.gln === gln) ?? { gln },
  );
  return { companyName, sites, source, destination };
}

/** Who and what a shipment names: `companyName`, `source`, `destination` and `products`. */
export async function readMasterData(app, tenantId, { event, codes }) {
  const gtins = new Set();
  await inSlices(codes, some =>
    some.forEach(code => gtins.add(partsOf(code.key).gtin ?? code.contentGtin)),
  );
  gtins.delete(null);
  return runSlice(async () => ({
    ...(await readParties(app, tenantId, event)),
    products: await readProducts(app, tenantId, [...gtins].sort()),
  }));
}

/** All units of a product: an SGTIN pattern, or a Digital Link with no serial. */
const classUri = (gtin, prefixes) =>
  epcUri(sgtinKey(gtin, ''), prefixes)
    .replace(/^urn:epc:id:(.+)/, 'urn:epc:idpat:$1*')
    .replace(/\/21\/$/, '');

const element = (id, values) => ({
  id,
  attributes: Object.entries(values)
    .filter(([, attribute]) => attribute)
    .map(([name, attribute]) => ({
      id: `urn:epcglobal:cbv:mda#${name}`,
      attribute,
    })),
});

/** The vocabularies of a file's header. Of our sites it has those that the records name. */
export function vocabulariesOf(masterData, { records, prefixes }) {
  const { companyName, sites, destination, products } = masterData;
  const named = new Set(records.map(record => record.siteGln));
  const parties = new Set([
    ...sites.filter(site => named.has(site.gln)),
    destination,
  ]);
  const elements = {
    EPCClass: products.map(({ gtin, name }) =>
      element(classUri(gtin, prefixes), {
        regulatedProductName: name,
        descriptionShort: name,
      }),
    ),
    Location: [...parties]
      .filter(party => party.name)
      .map(party =>
        element(glnUri(party.gln, prefixes), {
          // "Central warehouse" alone would tell a customer nothing.
          name: sites.includes(party)
            ? `${companyName}, ${party.name}`
            : party.name,
          ...party.address,
        }),
      ),
  };
  return Object.entries(elements)
    .filter(([, list]) => list.length > 0)
    .map(([type, vocabularyElementList]) => ({
      type: `urn:epcglobal:epcis:vtype:${type}`,
      vocabularyElementList,
    }));
}
