import { labelOf, partsOf } from '../../core/gs1/index.js';
import { withQuery } from '../api.js';
import CodeLink from '../components/CodeLink.js';
import EventTable from '../components/EventTable.js';
import Facts from '../components/Facts.js';
import Field from '../components/Field.js';
import Form from '../components/Form.js';
import Loaded from '../components/Loaded.js';
import Section from '../components/Section.js';
import {
  useFilters,
  usePlaceNames,
  useProductNames,
  useQuery,
} from '../queries.js';
import { STATES } from '../words.js';

export default function CodeHistory() {
  const [{ code }, setFilters] = useFilters();
  const query = useQuery(code && withQuery('/history', { code }));
  const placeName = usePlaceNames();
  const products = useProductNames();

  const history = ({ key, entry, events }) => (
    <>
      <Facts
        facts={{
          Code: labelOf(key),
          Product: products.get(partsOf(key).gtin),
          State: STATES[entry?.state],
          Location: placeName(entry?.siteGln),
          Inside: entry?.parentKey && <CodeLink value={entry.parentKey} />,
          Lot: entry?.lot,
          Expiry: entry?.expiry,
        }}
      />
      <EventTable
        rows={events}
        empty="No event at any location has handled this code."
      />
    </>
  );

  return (
    <Section
      main
      title="Code history"
      about="Every event that handled one item, case or pallet, at any location."
    >
      <Form inline submitLabel="Look up" onSubmit={setFilters}>
        <Field
          key={code}
          label="Code"
          name="code"
          autoCapitalize="none"
          defaultValue={code}
        />
      </Form>
      {code ? (
        <Loaded query={query}>{history}</Loaded>
      ) : (
        <p className="card empty">
          Scan or type a label, or paste a Digital Link or an EPC URN.
        </p>
      )}
    </Section>
  );
}
