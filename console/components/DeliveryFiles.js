import { Link } from 'react-router';
import { usePlaceNames } from '../queries.js';
import Chip from './Chip.js';
import Table from './Table.js';
import Time from './Time.js';

/** A table of suppliers' files. */
export default function DeliveryFiles(table) {
  const placeName = usePlaceNames();
  return <Table {...table} columns={columnsOf(placeName)} />;
}

const columnsOf = placeName => ({
  Received: file => (
    <Link to={`/deliveries/files/${file.id}`}>
      <Time value={file.createdAt} />
    </Link>
  ),
  'Sent by': file =>
    file.partnerGln ? placeName(file.partnerGln) : 'The console',
  Deliveries: file =>
    file.state === 'waiting' ? (
      <Chip tone="warning">Needs a site</Chip>
    ) : (
      file.deliveries
        .map(({ docNumber, repeated }) =>
          repeated ? `${docNumber} (again)` : docNumber,
        )
        .join(', ')
    ),
});
