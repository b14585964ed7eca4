import { labelOf, partsOf } from '../../../core/gs1/index.js';
import { withQuery } from '../../api.js';
import Facts from '../../components/Facts.js';
import FilterForm from '../../components/forms/FilterForm.js';
import CodeLink from '../../components/goods/CodeLink.js';
import EventTable from '../../components/goods/EventTable.js';
import LotLink from '../../components/goods/LotLink.js';
import Whereabouts from '../../components/goods/Whereabouts.js';
import Loaded from '../../components/Loaded.js';
import Section from '../../components/Section.js';
import {
  useFilters,
  useList,
  usePlaceNames,
  useProductNames,
  useQuery,
} from '../../queries.js';
import Contents from './Contents.js';

function History({ history: { key, entry, events, contents } }) {
  const gtin = partsOf(key).gtin ?? (!contents && entry?.contentGtin);
  const products = useProductNames([gtin]);
  const placeName = usePlaceNames();
  const locations = useList('/locations');
  return (
    <>
      <Facts
        facts={{
          Code: labelOf(key),
          Product: products.get(gtin),
          'Units, by its label': !contents && entry?.contentCount,
          State: entry && (
            <Whereabouts
              state={entry.state}
              gln={entry.siteGln}
              locations={locations}
            />
          ),
          Location: placeName(entry?.siteGln),
          Inside: entry?.parentKey && <CodeLink value={entry.parentKey} />,
          Lot: entry?.lot && <LotLink gtin={gtin} lot={entry.lot} />,
          Expiry: entry?.expiry,
        }}
      />
      <EventTable
        rows={events}
        empty="No event at any location has handled this code."
      />
      {contents && <Contents code={key} totals={contents} />}
    </>
  );
}

export default function CodeHistory() {
  const [{ code }] = useFilters();
  const query = useQuery(code && withQuery('/history', { code }));

  return (
    <Section
      main
      title="Code history"
      about="Every event that handled one item, case or pallet, at any location."
    >
      <FilterForm
        submitLabel="Look up"
        fields={{ code: { label: 'Code', optional: false } }}
      />
      {code ? (
        <Loaded query={query}>
          {history => <History history={history} />}
        </Loaded>
      ) : (
        <p className="card empty">
          Scan or type a label, or paste a Digital Link or an EPC URN.
        </p>
      )}
    </Section>
  );
}
