import { Link } from 'react-router';
import Chip from '../../components/Chip.js';
import Table from '../../components/Table.js';
import Time from '../../components/Time.js';
import { usePlaceNames } from '../../queries.js';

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
        .concat(file.inError.map(({ docNumber }) => `${docNumber} (in error)`))
        .join(', ')
    ),
});
