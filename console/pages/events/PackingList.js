import { useParams } from 'react-router';
import { labelOf } from '../../../core/gs1/index.js';
import Facts from '../../components/Facts.js';
import Loaded from '../../components/Loaded.js';
import PrintButton from '../../components/PrintButton.js';
import Section from '../../components/Section.js';
import Table from '../../components/Table.js';
import Time from '../../components/Time.js';
import { useQuery } from '../../queries.js';
import '../../styles/packingList.css';

const party = ({ gln, name, address = {} }) => (
  <>
    {[name, ...Object.values(address)].filter(Boolean).join(', ')}
    <small className="code">GLN {gln}</small>
  </>
);

const containers = ({ cases, unknown }) =>
  [
    cases > 0 && `Cases inside: ${cases}.`,
    unknown > 0 && `Containers with no known contents: ${unknown}.`,
  ]
    .filter(Boolean)
    .join(' ');

function sheet({ groups, totals, products, ...shipment }) {
  const names = new Map(products.map(({ gtin, name }) => [gtin, name]));
  const table = lines =>
    lines.length > 0 && (
      <Table
        whole
        rows={lines}
        rowKey={({ gtin, lot, expiry }) => `${gtin} ${lot} ${expiry}`}
        columns={{
          Product: ({ gtin }) => (
            <strong>{names.get(gtin) ?? 'No name'}</strong>
          ),
          GTIN: ({ gtin }) => <span className="code">{gtin}</span>,
          Lot: line => line.lot,
          Expiry: line => line.expiry,
          Quantity: line => line.quantity,
        }}
      />
    );
  return (
    <div className="stack packing-list">
      <h2>
        {shipment.companyName}: packing list {shipment.docNumber}
      </h2>
      <Facts
        facts={{
          From: party(shipment.source),
          To: party(shipment.destination),
          Shipped: <Time value={shipment.eventTime} />,
          'Order number': shipment.orderNumber,
        }}
      />
      {groups.length === 0 && (
        <p className="card empty">This shipment took no goods.</p>
      )}
      {groups.map(({ key = '', lines, ...counts }) => (
        <Section
          key={key}
          title={key ? labelOf(key) : 'Loose items'}
          about={containers(counts)}
        >
          {table(lines)}
        </Section>
      ))}
      {groups.length > 1 && totals.length > 0 && (
        <Section title="Total">{table(totals)}</Section>
      )}
    </div>
  );
}

export default function PackingList() {
  const query = useQuery(`/events/${useParams().id}/shipment`);
  return (
    <Section main title="Packing list" actions={query.data && <PrintButton />}>
      <Loaded query={query}>{sheet}</Loaded>
    </Section>
  );
}
