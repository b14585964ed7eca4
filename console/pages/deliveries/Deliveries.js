import { Link } from 'react-router';
import { upload, withQuery } from '../../api.js';
import Action from '../../components/forms/Action.js';
import Choice from '../../components/forms/Choice.js';
import Field from '../../components/forms/Field.js';
import Loaded from '../../components/Loaded.js';
import Section from '../../components/Section.js';
import Table from '../../components/Table.js';
import Time from '../../components/Time.js';
import { useFilters, usePages, usePlaceNames } from '../../queries.js';
import { placeOptions } from '../../words.js';
import DeliveryFiles from './DeliveryFiles.js';
import DeliveryStatus from './DeliveryStatus.js';
import FileResult from './FileResult.js';

const columnsOf = placeName => ({
  Number: ({ id, docNumber }) => (
    <Link to={`/deliveries/${id}`}>{docNumber}</Link>
  ),
  From: delivery => placeName(delivery.sourceGln),
  To: delivery => placeName(delivery.destGln),
  Order: delivery => delivery.orderNumber,
  Shipped: delivery => <Time value={delivery.shippedAt} />,
  Announced: delivery => delivery.announced,
  Outstanding: delivery => delivery.outstanding,
  Status: delivery => <DeliveryStatus delivery={delivery} />,
});

const sitesOr = label => locations => [
  ['', label],
  ...placeOptions(locations, 'gln'),
];

// The server tells XML from JSON by the content.
const importFile = ({ file, destGln }) =>
  upload(withQuery('/deliveries/import', { destGln }), file, 'application/xml');

const showResult = file => <FileResult file={file} />;

const IMPORT = (
  <Action
    label="Import file"
    look="primary"
    title="Import a supplier's file"
    submitLabel="Import"
    onSubmit={importFile}
    outcome={showResult}
  >
    <Field
      label="EPCIS file"
      name="file"
      type="file"
      hint="EPCIS 1.2 or 2.0, as XML or JSON. A broken file changes nothing."
    />
    <Choice
      label="Receiving site"
      name="destGln"
      optional
      path="/locations"
      optionsOf={sitesOr('As the file says')}
    />
  </Action>
);

export default function Deliveries() {
  const [{ destGln = '', show = '' }, setFilters] = useFilters();
  const columns = columnsOf(usePlaceNames());
  const showsAll = show === 'all';
  const deliveries = usePages(
    '/deliveries',
    { destGln, closedToo: showsAll },
    'deliveries',
  );
  const files = usePages('/delivery-files', { waiting: !showsAll }, 'files');

  return (
    <>
      <Section
        main
        title="Deliveries"
        about="Goods on their way to your sites. Counts include pallets and cases."
        actions={IMPORT}
      >
        <div className="filters">
          <Choice
            label="To"
            optional
            path="/locations"
            optionsOf={sitesOr('All sites')}
            value={destGln}
            onChange={event => setFilters({ destGln: event.target.value })}
          />
          <Field
            label="Show"
            optional
            options={[
              ['', 'Open'],
              ['all', 'All, and their files'],
            ]}
            value={show}
            onChange={event => setFilters({ show: event.target.value })}
          />
        </div>
        <Loaded query={deliveries}>
          {page => (
            <Table
              {...page}
              columns={columns}
              empty="No deliveries to show. Import a supplier's file, or ship goods from one of your sites to another."
            />
          )}
        </Loaded>
      </Section>
      <Loaded query={files}>
        {page =>
          page.rows.length > 0 && (
            <Section title={showsAll ? 'Files' : 'Files that need a site'}>
              <DeliveryFiles {...page} />
            </Section>
          )
        }
      </Loaded>
    </>
  );
}
