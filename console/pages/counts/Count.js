import { useParams } from 'react-router';
import Facts from '../../components/Facts.js';
import Download from '../../components/forms/Download.js';
import CodeLink from '../../components/goods/CodeLink.js';
import CodeTable from '../../components/goods/CodeTable.js';
import EventTable from '../../components/goods/EventTable.js';
import Loaded from '../../components/Loaded.js';
import Section from '../../components/Section.js';
import Time from '../../components/Time.js';
import { usePlaceNames, useQuery } from '../../queries.js';

const COLUMNS = {
  'Now inside': ({ parentKey }) => parentKey && <CodeLink value={parentKey} />,
};

const findings = (title, meaning, count, rows) => (
  <Section
    title={`${title}: ${count}`}
    about={
      rows.length < count
        ? `${meaning} The first ${rows.length} are listed, and the download has them all.`
        : meaning
    }
  >
    <CodeTable rows={rows} columns={COLUMNS} empty="None." />
  </Section>
);

export default function Count() {
  const path = `/events/${useParams().id}/count`;
  const query = useQuery(path);
  const placeName = usePlaceNames();

  const report = ({ product, ...count }) => (
    <>
      <Facts
        facts={{
          Location: placeName(count.siteGln),
          Covers: product ? (product.name ?? product.gtin) : 'Everything',
          'First scan': <Time value={count.startedAt} />,
          'Last event': <Time value={count.endedAt} />,
          Expected: count.expected,
          Missing: count.missingCount,
          Extra: count.extraCount,
        }}
      />
      {findings(
        'Missing',
        'In stock throughout the count, and not counted.',
        count.missingCount,
        count.missing,
      )}
      {findings(
        'Extra',
        'Not in stock at this location when scanned.',
        count.extraCount,
        count.extra,
      )}
      <Section title="Events">
        <EventTable rows={count.events} />
      </Section>
    </>
  );

  return (
    <Section
      main
      title={`Count ${query.data?.name ?? ''}`}
      actions={
        query.data && <Download path={`${path}.csv`} filename="count.csv" />
      }
    >
      <Loaded query={query}>{report}</Loaded>
    </Section>
  );
}
