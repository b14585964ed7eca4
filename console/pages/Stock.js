import { Link } from 'react-router';
import { counted } from '../../core/counted.js';
import FilterForm from '../components/forms/FilterForm.js';
import CodeLink from '../components/goods/CodeLink.js';
import CodeTable from '../components/goods/CodeTable.js';
import Loaded from '../components/Loaded.js';
import Section from '../components/Section.js';
import Time from '../components/Time.js';
import { useFilters, usePages, useQuery } from '../queries.js';
import { placeOptions } from '../words.js';

const COLUMNS = {
  Inside: entry => entry.parentKey && <CodeLink value={entry.parentKey} />,
  Changed: entry => <Time value={entry.updatedAt} />,
};

function StockAt({ locations }) {
  const [{ siteGln = locations[0].gln, search }] = useFilters();
  return (
    <>
      <FilterForm
        fields={{
          siteGln: {
            label: 'Location',
            options: placeOptions(locations, 'gln'),
          },
          search: { label: 'Product, lot or code', type: 'search' },
        }}
      />
      <Loaded query={usePages('/stock', { siteGln, search }, 'entries')}>
        {({ total, ...page }) => (
          <>
            {total > 0 && <p role="status">{counted(total, 'code')} found.</p>}
            <CodeTable
              {...page}
              columns={COLUMNS}
              empty={
                search
                  ? 'Not in stock here.'
                  : 'Nothing is in stock here. Goods appear once a phone receives them.'
              }
            />
          </>
        )}
      </Loaded>
    </>
  );
}

export default function Stock() {
  return (
    <Section main title="Stock">
      <Loaded query={useQuery('/locations')}>
        {locations =>
          locations.length > 0 ? (
            <StockAt locations={locations} />
          ) : (
            <p className="card empty">
              Stock is kept by location. <Link to="/locations">Add one</Link>{' '}
              first.
            </p>
          )
        }
      </Loaded>
    </Section>
  );
}
