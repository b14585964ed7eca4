import { useProductNames } from '../../queries.js';
import Chip from '../Chip.js';
import Table from '../Table.js';

function whatIsLeft({ expectedQty, scannedQty }) {
  if (scannedQty > expectedQty) {
    return <Chip tone="warning">{scannedQty - expectedQty} too many</Chip>;
  }
  return expectedQty - scannedQty || <Chip tone="success">Complete</Chip>;
}

const columnsOf = (names, expected) => ({
  Product: ({ gtin }) => <strong>{names.get(gtin)}</strong>,
  GTIN: ({ gtin }) => <span className="code">{gtin}</span>,
  [expected]: line => line.expectedQty,
  Picked: line => line.scannedQty,
  Left: whatIsLeft,
});

/** Picked against expected for each product. `expected` is that column's title. */
export default function PickLines({ lines, expected }) {
  const names = useProductNames(lines.map(line => line.gtin));
  return (
    <Table
      rows={lines}
      rowKey={line => line.gtin}
      empty="This event takes nothing off the list."
      columns={columnsOf(names, expected)}
    />
  );
}
