import { epcUri, glnUri } from '../../core/index.js';
import { PackingList } from '../../core/shipments/packingList.js';
import { lacksCommissioning } from '../../core/shipments/records.js';
import { inSlices } from '../work/slices.js';
import { describeShipment } from './describe.js';
import { readMasterData } from './masterData.js';

const countLinks = uris => uris.filter(uri => !uri.startsWith('urn:')).length;

/** A shipment's packing list, and what to know before sending its file. */
export async function readSummary(app, tenantId, id) {
  const shipment = await describeShipment(app, tenantId, id);
  const { event, codes, prefixes, fetchedAt, fetchedDigest } = shipment;
  const list = new PackingList(shipment.outermost);
  const glns = [event.siteGln, event.counterpartGln];
  let links = countLinks(glns.map(gln => glnUri(gln, prefixes)));
  let uncommissioned = 0;
  await inSlices(codes, some => {
    some.forEach(code => list.count(code));
    uncommissioned += some.filter(lacksCommissioning).length;
    links += countLinks(some.map(code => epcUri(code.key, prefixes)));
  });
  return {
    docNumber: event.docNumber,
    orderNumber: event.orderNumber,
    eventTime: event.leftAt,
    ...(await readMasterData(app, tenantId, shipment)),
    ...list.result(),
    codeCount: codes.length,
    uncommissioned,
    links,
    fetchedAt,
    changed: fetchedDigest !== null && fetchedDigest !== shipment.digest,
  };
}
