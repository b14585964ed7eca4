import { epcisDocument, uuidFor } from '../../core/epcis/index.js';
import { glnUri } from '../../core/index.js';
import { shipmentEventOf } from '../../core/shipments/records.js';
import { documentStream, JSON_FORMAT } from '../epcis/documentStream.js';
import { runSlice, slicesOf } from '../work/slices.js';
import { readMasterData, vocabulariesOf } from './masterData.js';
import { nameRecords } from './publish.js';
import { XML_FORMAT } from './xml.js';

export const FORMATS = { xml: XML_FORMAT, json: JSON_FORMAT };

/** A described shipment's file, as a stream. `onWritten` runs before its last bytes. */
export async function fileStream(
  app,
  tenantId,
  shipment,
  { format, onWritten },
) {
  const { event, records, prefixes } = shipment;
  const partnerGln = event.counterpartGln;
  await nameRecords({ db: app.db, tenantId, partnerGln }, shipment);
  const masterData = await readMasterData(app, tenantId, shipment);
  const { epcisBody, ...envelope } = epcisDocument([], app.now());
  const document = {
    ...envelope,
    instanceIdentifier: uuidFor(`${event.id}/${shipment.digest}`),
    sender: glnUri(event.siteGln, prefixes),
    receiver: glnUri(partnerGln, prefixes),
    epcisHeader: {
      epcisMasterData: { vocabularyList: vocabulariesOf(masterData, shipment) },
    },
    epcisBody,
  };
  const textOf = record =>
    format.event(shipmentEventOf(event, record, prefixes));

  async function* texts() {
    for (const some of slicesOf(records)) {
      yield runSlice(() => some.map(textOf));
    }
    await onWritten();
  }
  return documentStream(format, document, texts());
}
