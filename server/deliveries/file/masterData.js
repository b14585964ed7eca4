import { ADDRESS_FIELDS } from '../../company/partners.js';
import { MAX_NAME_LENGTH } from '../../input/values.js';
import { nodesIn, textIn } from './outline.js';
import { glnOf, gtinOf } from './values.js';

const PRODUCT_NAMES = [
  'descriptionShort',
  'regulatedProductName',
  'tradeItemDescription',
  'drugName',
];

/** By the last word of each attribute's id. Line breaks in a value are only layout. */
const attributesOf = node =>
  new Map(
    nodesIn(node, 'attribute').map(attribute => [
      textIn(attribute, 'id')?.split(/[#:/]/).pop(),
      textIn(attribute, 'attribute')
        ?.replace(/\s+/g, ' ')
        .slice(0, MAX_NAME_LENGTH)
        .toWellFormed(),
    ]),
  );

/** Notes the product or the party that one element of the header describes. */
export function readMasterData(node, line, { products, parties, details }) {
  const id = textIn(node, 'id');
  const attributes = attributesOf(node);
  const productName = PRODUCT_NAMES.map(key => attributes.get(key)).find(
    Boolean,
  );
  if (gtinOf(id) && productName) {
    const product = { gtin: gtinOf(id), name: productName };
    products.set(product.gtin, details.shared(product, line));
  } else if (glnOf(id) && attributes.get('name')) {
    const party = {
      gln: glnOf(id),
      name: attributes.get('name'),
      address: Object.fromEntries(
        ADDRESS_FIELDS.map(field => [field, attributes.get(field)]),
      ),
    };
    // A site is listed before its rooms and doors, which share its GLN.
    if (!parties.has(party.gln)) {
      parties.set(party.gln, details.shared(party, line));
    }
  }
}
