import { partsOf } from '../../core/gs1/index.js';
import { useProductNames } from '../queries.js';
import CodeLink from './CodeLink.js';
import Table from './Table.js';

const columnsOf = products => ({
  Code: row => <CodeLink value={row.key} />,
  Product: row => products.get(partsOf(row.key).gtin),
  Lot: row => row.lot,
  Expiry: row => row.expiry && <time>{row.expiry}</time>,
});

/** Scanned codes or stock entries, with further `columns` after the common ones. */
export default function CodeTable({ columns, ...table }) {
  const products = useProductNames(
    table.rows.map(row => partsOf(row.key).gtin),
  );
  return (
    <Table
      {...table}
      rowKey={row => row.key}
      columns={{ ...columnsOf(products), ...columns }}
    />
  );
}
