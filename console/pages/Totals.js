import { withQuery } from '../api.js';
import Download from '../components/forms/Download.js';
import FilterForm from '../components/forms/FilterForm.js';
import { dayIn } from '../components/goods/ExpiryDay.js';
import TotalsTable from '../components/goods/TotalsTable.js';
import Loaded from '../components/Loaded.js';
import Section from '../components/Section.js';
import { useFilters, useList, usePages, usePlaceNames } from '../queries.js';
import { placeOptions } from '../words.js';

const GROUPINGS = [
  ['', 'Lot and expiry'],
  ['product', 'Product'],
];

const EXPIRIES = [
  ['', 'At any time'],
  ['-1', 'Already expired'],
  ...[30, 90, 180].map(days => [days, `Within ${days} days`]),
];

export default function Totals() {
  const [{ siteGln, search, days, by: grouping }] = useFilters();
  const by = grouping || 'lot';
  const filters = { siteGln, search, by, expiresBy: days && dayIn(days) };
  const locations = useList('/locations');
  const placeName = usePlaceNames();

  return (
    <Section
      main
      title="Totals"
      about="Units in stock. Lots are listed with the soonest to expire first."
      actions={
        <Download
          label="Download CSV"
          path={withQuery('/stock/totals.csv', filters)}
          filename={`stock-totals-${dayIn(0)}.csv`}
        />
      }
    >
      <FilterForm
        fields={{
          siteGln: {
            label: 'Location',
            options: [['', 'All'], ...placeOptions(locations, 'gln')],
          },
          by: { label: 'Total by', options: GROUPINGS },
          days: { label: 'Expires', options: EXPIRIES },
          search: { label: 'Product, GTIN or lot', type: 'search' },
        }}
      />
      <Loaded query={usePages('/stock/totals', filters, 'totals')}>
        {page => (
          <TotalsTable
            {...page}
            by={by}
            columns={{ Location: row => placeName(row.siteGln) }}
            empty={
              search || days
                ? 'Nothing in stock matches these filters.'
                : 'Nothing is in stock. Goods appear once a phone receives them.'
            }
          />
        )}
      </Loaded>
    </Section>
  );
}
