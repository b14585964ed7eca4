import Table from '../Table.js';
import ExpiryDay from './ExpiryDay.js';
import LotLink from './LotLink.js';

const expiry = row => <ExpiryDay value={row.expiry} />;

const PRODUCT = {
  Product: row => <strong>{row.name ?? 'Not in Products'}</strong>,
  GTIN: row => <span className="code">{row.gtin}</span>,
};

const DETAILS = {
  lot: {
    Lot: row => <LotLink gtin={row.gtin} lot={row.lot} />,
    Expiry: expiry,
  },
  product: { 'First expiry': expiry },
};

/** Units `by` lot or by product, with further `columns` before their number. */
export default function TotalsTable({ by = 'lot', columns, ...table }) {
  return (
    <Table
      {...table}
      rowKey={row => [row.siteGln, row.gtin, row.lot, row.expiry].join()}
      columns={{
        ...PRODUCT,
        ...DETAILS[by],
        ...columns,
        Units: row => row.units.toLocaleString('en'),
      }}
    />
  );
}
