import { listLocations } from './locations.js';
import { listPartners } from './partners.js';

/** The names of the company's locations and partners, by GLN. */
export async function placeNames(app, tenantId) {
  const partners = await listPartners(app, tenantId);
  const locations = await listLocations(app, tenantId);
  return new Map([...partners, ...locations].map(p => [p.gln, p.name]));
}
