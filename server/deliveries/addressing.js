import { ApiError, invalid } from '../errors.js';
import { brokenFile } from './file/faults.js';

const describe = ({ docNumber }) =>
  docNumber ? `Shipment ${docNumber}` : 'The shipment';

function nothingShipped(ignored) {
  const unusable = ignored.find(({ reason }) =>
    [
      'unusable_code',
      'quantity',
      'declared_in_error',
      'shipping_voided',
      'earlier_shipping_voided',
    ].includes(reason),
  );
  const hint = unusable
    ? ` This was ignored, first on line ${unusable.examples[0].line}: ${unusable.why}`
    : ' It needs an event with the bizStep "shipping".';
  return new ApiError(
    422,
    'nothing_shipped',
    `Nothing is shipped in this file.${hint}`,
    {
      ignored,
    },
  );
}

export const NO_DESTINATION = 'no_destination';

function noDestination(shipment, format) {
  const [gln] = shipment.destGlns;
  const fault = gln
    ? `has the destination ${gln}, which is not one of the company's sites`
    : 'names no destination';
  return new ApiError(
    422,
    NO_DESTINATION,
    `${describe(shipment)} ${fault}. The administrator must choose the site that receives it.`,
    { field: 'destGln', format },
  );
}

/** A partner's delivery is from that partner. Otherwise a known GLN is preferred. */
function sourceOf(shipment, { partnerGln, partnerGlns, siteGlns }) {
  const { sourceGlns, line } = shipment;
  if (partnerGln) {
    if (sourceGlns.length > 0 && !sourceGlns.includes(partnerGln)) {
      throw new ApiError(
        403,
        'other_source',
        `${describe(shipment)} is from ${sourceGlns[0]}. This token announces only deliveries from ${partnerGln}.`,
      );
    }
    return partnerGln;
  }
  const source = sourceGlns.find(gln => partnerGlns.has(gln)) ?? sourceGlns[0];
  if (!source) {
    throw brokenFile(
      `${describe(shipment)} gives no GLN for its source.`,
      line,
    );
  }
  if (siteGlns.has(source)) {
    throw brokenFile(
      `${describe(shipment)} is from your own site ${source}. Goods between sites are shipped by scanning.`,
      line,
    );
  }
  return source;
}

/**
 * The shipments of a file that are bound for the company, each as
 * `{ shipment, sourceGln, destGln }`. A `destGln` in `options` overrides the file's.
 */
export function addressed({ format, shipments, ignored }, options) {
  const { destGln, siteGlns } = options;
  if (destGln && !siteGlns.has(destGln)) {
    throw invalid('The destination is not one of your sites.', 'destGln');
  }
  if (shipments.length === 0) {
    throw nothingShipped(ignored.list());
  }
  const ours = [];
  for (const shipment of shipments) {
    const site = shipment.destGlns.find(gln => siteGlns.has(gln));
    const { isShippedOn, line, docNumber } = shipment;
    if (site || (destGln && !isShippedOn)) {
      const sourceGln = sourceOf(shipment, options);
      ours.push({ shipment, sourceGln, destGln: destGln || site });
    } else {
      const reason = isShippedOn ? 'earlier_leg' : 'other_destination';
      ignored.note(reason, line, docNumber);
    }
  }
  if (ours.length === 0) {
    // Choosing a site would not mend a wrong source, so that is said first.
    sourceOf(shipments.at(-1), options);
    throw noDestination(shipments.at(-1), format);
  }
  return ours;
}
