import { Link, useParams } from 'react-router';
import { counted } from '../../../core/counted.js';
import { levelFrom } from '../../../core/index.js';
import { send } from '../../api.js';
import Facts from '../../components/Facts.js';
import Action from '../../components/forms/Action.js';
import ReasonField from '../../components/forms/ReasonField.js';
import CodeLink from '../../components/goods/CodeLink.js';
import CodeTable from '../../components/goods/CodeTable.js';
import VoidEvent from '../../components/goods/VoidEvent.js';
import Loaded from '../../components/Loaded.js';
import Section from '../../components/Section.js';
import Table from '../../components/Table.js';
import Time from '../../components/Time.js';
import {
  usePages,
  usePlaceNames,
  useProductNames,
  useQuery,
} from '../../queries.js';
import { capitalised } from '../../words.js';
import DeliveryStatus from './DeliveryStatus.js';

const COUNTS = {
  Announced: 'announced',
  Received: 'received',
  Outstanding: 'outstanding',
};
const RARE_COUNTS = {
  'Written off': 'writtenOff',
  'In a later delivery': 'replaced',
  'Went elsewhere': 'elsewhere',
};

const lineColumnsOf = (lines, products) => ({
  Product: ({ gtin }) =>
    gtin ? (products.get(gtin) ?? gtin) : 'Pallets and cases',
  GTIN: line => line.gtin,
  Lot: line => line.lot,
  Expiry: line => line.expiry && <time>{line.expiry}</time>,
  ...Object.fromEntries(
    Object.entries(COUNTS)
      .concat(
        Object.entries(RARE_COUNTS).filter(([, field]) =>
          lines.some(line => line[field] > 0),
        ),
      )
      .map(([title, field]) => [title, line => line[field]]),
  ),
});

const CODE_COLUMNS = {
  Level: ({ key, level }) => capitalised(levelFrom({ key, declared: level })),
  Inside: ({ parentKey }) => parentKey && <CodeLink value={parentKey} />,
};

const actionsOf = ({ id, docNumber, outstanding, fileId, isVoided }) => (
  <>
    {outstanding > 0 && (
      <Action
        label="Write off the rest"
        look=""
        submitLabel="Write off"
        onSubmit={values => send('POST', `/deliveries/${id}/write-off`, values)}
      >
        <p>
          Phones stop expecting {counted(outstanding, 'code')}. Goods that do
          turn up can still be received.
        </p>
        <ReasonField />
      </Action>
    )}
    {fileId && !isVoided && <VoidEvent event={{ id, docNumber }} isDelivery />}
  </>
);

export default function Delivery() {
  const path = `/deliveries/${useParams().id}`;
  const query = useQuery(path);
  const outstanding = usePages(`${path}/outstanding`, {}, 'codes');
  const placeName = usePlaceNames();
  const products = useProductNames(query.data?.lines.map(line => line.gtin));

  const detail = ({ lines, ...delivery }) => (
    <>
      <Facts
        facts={{
          Status: <DeliveryStatus delivery={delivery} />,
          From: placeName(delivery.sourceGln),
          To: placeName(delivery.destGln),
          Order: delivery.orderNumber,
          Shipped: <Time value={delivery.shippedAt} />,
          'Announced by': delivery.fileId ? (
            <Link to={`/deliveries/files/${delivery.fileId}`}>
              Supplier's file
            </Link>
          ) : (
            <Link to={`/events/${delivery.id}`}>Shipment</Link>
          ),
        }}
      />
      <Table
        rows={lines}
        rowKey={({ gtin, lot, expiry }) => `${gtin} ${expiry} ${lot}`}
        columns={lineColumnsOf(lines, products)}
        empty="This delivery announces nothing."
      />
      {delivery.outstanding > 0 && (
        <Section
          title={`Outstanding: ${counted(delivery.outstanding, 'code')}`}
        >
          <Loaded query={outstanding}>
            {page => <CodeTable {...page} columns={CODE_COLUMNS} />}
          </Loaded>
        </Section>
      )}
    </>
  );

  return (
    <Section
      main
      title={query.data?.docNumber ?? 'Delivery'}
      actions={query.data && actionsOf(query.data)}
    >
      <Loaded query={query}>{detail}</Loaded>
    </Section>
  );
}
