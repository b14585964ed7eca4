import { Link } from 'react-router';
import PickLines from '../../components/goods/PickLines.js';
import Section from '../../components/Section.js';
import { useQuery } from '../../queries.js';

/** An event's PickLines, with a link to its list. Nothing for an event without one. */
export default function EventPick({ eventId }) {
  const { data } = useQuery(`/events/${eventId}/picklines`);
  return (
    data?.list && (
      <Section
        title="Picking list"
        about={<Link to={`/picking/${data.list.id}`}>{data.list.name}</Link>}
      >
        <PickLines lines={data.lines} expected="Expected" />
      </Section>
    )
  );
}
