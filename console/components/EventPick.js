import { Link } from 'react-router';
import { useQuery } from '../queries.js';
import PickLines from './PickLines.js';
import Section from './Section.js';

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
