import { Link } from 'react-router';
import { usePlaceNames } from '../../queries.js';
import { capitalised, FLAGS } from '../../words.js';
import Chip from '../Chip.js';
import Table from '../Table.js';
import Time from '../Time.js';

const columnsOf = placeName => ({
  Document: event => <Link to={`/events/${event.id}`}>{event.docNumber}</Link>,
  Operation: event => capitalised(event.op),
  Time: event => <Time value={event.stepTime ?? event.eventTime} />,
  Location: event => placeName(event.siteGln),
  Counterpart: event => placeName(event.counterpartGln),
  Codes: event => (event.allChildren ? 'All' : event.codeCount),
  Flags: event =>
    event.voided ? (
      <Chip tone="danger">Voided</Chip>
    ) : (
      event.flags.map(({ flag, dealtWith }) => (
        <Chip key={flag} tone={dealtWith ? 'success' : 'warning'}>
          {FLAGS[flag]}
          {dealtWith && ': dealt with'}
        </Chip>
      ))
    ),
});

export default function EventTable({ columns, ...table }) {
  const placeName = usePlaceNames();
  return <Table {...table} columns={{ ...columnsOf(placeName), ...columns }} />;
}
