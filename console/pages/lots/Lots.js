import { withQuery } from '../../api.js';
import Chip from '../../components/Chip.js';
import FilterForm from '../../components/forms/FilterForm.js';
import LotLink from '../../components/goods/LotLink.js';
import Loaded from '../../components/Loaded.js';
import Section from '../../components/Section.js';
import Table from '../../components/Table.js';
import Time from '../../components/Time.js';
import { useFilters, useProductNames, useQuery } from '../../queries.js';
import LotTrace from './LotTrace.js';

const FILTERS = {
  code: { label: 'Product, GTIN or label', optional: false },
  lot: { label: 'Lot' },
};

const byWhom = (time, name) =>
  time && (
    <>
      <Time value={time} />
      <small>{name}</small>
    </>
  );

const columnsOf = products => ({
  Lot: ({ gtin, lot }) => <LotLink gtin={gtin} lot={lot} />,
  Product: ({ gtin }) => products.get(gtin) ?? gtin,
  Reason: hold => hold.reason,
  Status: ({ liftedAt }) =>
    liftedAt ? <Chip>Lifted</Chip> : <Chip tone="danger">On hold</Chip>,
  Placed: hold => byWhom(hold.placedAt, hold.placedByName),
  Lifted: hold => byWhom(hold.liftedAt, hold.liftedByName),
});

function Holds() {
  const query = useQuery('/holds');
  const products = useProductNames(query.data?.map(hold => hold.gtin));
  const columns = columnsOf(products);
  return (
    <Section title="Holds">
      <Loaded query={query}>
        {rows => (
          <Table
            rows={rows}
            columns={columns}
            empty="No lot has been put on hold. To hold one, trace it first."
          />
        )}
      </Loaded>
    </Section>
  );
}

export default function Lots() {
  const [{ code, lot }] = useFilters();
  const query = useQuery(code && withQuery('/lots', { code, lot }));
  return (
    <Section
      main
      title="Lots"
      about="Where a lot came from and where it is now. Give the product and the lot, or just one of its labels."
    >
      <FilterForm fields={FILTERS} submitLabel="Trace" />
      {code ? (
        <Loaded query={query}>{trace => <LotTrace trace={trace} />}</Loaded>
      ) : (
        <Holds />
      )}
    </Section>
  );
}
