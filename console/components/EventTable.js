import { Link } from 'react-router';
import { usePlaceNames } from '../queries.js';
import { capitalised, FLAGS } from '../words.js';
import Chip from './Chip.js';
import Table from './Table.js';
import Time from './Time.js';

const columnsOf = placeName => ({
  Document: event => <Link to={`/events/${event.id}`}>{event.docNumber}</Link>,
  Operation: event => capitalised(event.op),
  Time: event => <Time value={event.eventTime} />,
  Location: event => placeName(event.siteGln),
  Counterpart: event => placeName(event.counterpartGln),
  Codes: event => (event.allChildren ? 'All' : event.codeCount),
  Flags: event =>
    event.flags.map(({ flag }) => (
      <Chip key={flag} tone="warning">
        {FLAGS[flag]}
      </Chip>
    )),
});

export default function EventTable(table) {
  const placeName = usePlaceNames();
  return <Table {...table} columns={columnsOf(placeName)} />;
}
