import { Link } from 'react-router';
import Loaded from '../../components/Loaded.js';
import Section from '../../components/Section.js';
import Table from '../../components/Table.js';
import Time from '../../components/Time.js';
import { usePages, usePlaceNames, useProductNames } from '../../queries.js';

const columnsOf = (placeName, products) => ({
  Count: ({ eventId, name }) => <Link to={`/counts/${eventId}`}>{name}</Link>,
  Location: count => placeName(count.siteGln),
  Covers: ({ gtin }) => (gtin ? (products.get(gtin) ?? gtin) : 'Everything'),
  'Last event': count => <Time value={count.endedAt} />,
  Events: count => count.eventCount,
  Scans: count => count.codeCount,
});

export default function Counts() {
  const query = usePages('/counts', {}, 'counts');
  const placeName = usePlaceNames();
  const products = useProductNames(query.data?.rows.map(row => row.gtin));
  return (
    <Section
      main
      title="Counts"
      about="A count is one or more inventories, from any phones at one location."
    >
      <Loaded query={query}>
        {page => (
          <Table
            {...page}
            rowKey={count => count.eventId}
            columns={columnsOf(placeName, products)}
            empty="No counts yet. Start one with Inventory on a phone."
          />
        )}
      </Loaded>
    </Section>
  );
}
