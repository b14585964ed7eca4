import { partsOf } from '../../../core/gs1/index.js';
import { useProductNames } from '../../queries.js';
import Table from '../Table.js';
import CodeLink from './CodeLink.js';
import LotLink from './LotLink.js';

const gtinOf = row =>
  partsOf(row.key).gtin ?? (!row.contentsKnown && row.contentGtin);

const columnsOf = products => ({
  Code: row => <CodeLink value={row.key} />,
  Product: row => products.get(gtinOf(row)),
  Lot: row => <LotLink gtin={gtinOf(row)} lot={row.lot} />,
  Expiry: row => row.expiry && <time>{row.expiry}</time>,
});

/** Scanned codes or stock entries, with further `columns` after the common ones. */
export default function CodeTable({ columns, ...table }) {
  const products = useProductNames(table.rows.map(gtinOf));
  return (
    <Table
      {...table}
      rowKey={row => row.key}
      columns={{ ...columnsOf(products), ...columns }}
    />
  );
}
