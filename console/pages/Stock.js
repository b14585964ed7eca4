import { Link } from 'react-router';
import CodeLink from '../components/CodeLink.js';
import CodeTable from '../components/CodeTable.js';
import Field from '../components/Field.js';
import Form from '../components/Form.js';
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
  const [{ siteGln = locations[0].gln, search }, setFilters] = useFilters();
  return (
    <>
      <Form inline submitLabel="Search" onSubmit={setFilters}>
        <Field
          label="Location"
          options={placeOptions(locations, 'gln')}
          value={siteGln}
          onChange={event => setFilters({ siteGln: event.target.value })}
        />
        <Field
          key={search}
          label="GTIN or code"
          name="search"
          type="search"
          optional
          defaultValue={search}
        />
      </Form>
      <Loaded query={usePages('/stock', { siteGln, search }, 'entries')}>
        {page => (
          <CodeTable
            {...page}
            columns={COLUMNS}
            empty={
              search
                ? 'That is not in stock here.'
                : 'Nothing is in stock here. Goods appear once a phone receives them.'
            }
          />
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
