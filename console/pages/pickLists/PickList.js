import { Link, useParams } from 'react-router';
import Chip from '../../components/Chip.js';
import Facts from '../../components/Facts.js';
import PickLines from '../../components/goods/PickLines.js';
import Loaded from '../../components/Loaded.js';
import Section from '../../components/Section.js';
import Table from '../../components/Table.js';
import Time from '../../components/Time.js';
import { usePlaceNames, useQuery } from '../../queries.js';
import { capitalised } from '../../words.js';
import PickListActions from './PickListActions.js';
import PickListStatus from './PickListStatus.js';

const EVENT_COLUMNS = {
  Document: event => <Link to={`/events/${event.id}`}>{event.docNumber}</Link>,
  Confirmed: event => <Time value={event.eventTime} />,
  Picked: event => event.lines.reduce((sum, line) => sum + line.scannedQty, 0),
  'Not on the list': event => event.unlisted,
  Note: ({ voided, closesList }) =>
    voided ? (
      <Chip tone="warning">Voided</Chip>
    ) : (
      closesList && <Chip>Closed the list</Chip>
    ),
};

export default function PickList() {
  const query = useQuery(`/picklists/${useParams().id}`);
  const placeName = usePlaceNames();
  return (
    <Section
      main
      title={query.data?.name ?? 'Picking list'}
      actions={query.data && <PickListActions list={query.data} />}
    >
      <Loaded query={query}>
        {list => (
          <>
            <Facts
              facts={{
                Status: <PickListStatus list={list} />,
                Operation: capitalised(list.op),
                Location: placeName(list.locationGln),
                Counterpart: placeName(list.counterpartGln),
                'Order number': list.orderNumber,
                Issued: <Time value={list.createdAt} />,
                Ended: list.closedAt && <Time value={list.closedAt} />,
              }}
            />
            <Section title="Lines">
              <PickLines lines={list.lines} expected="Ordered" />
            </Section>
            <Section title="Events">
              <Table
                rows={list.events}
                columns={EVENT_COLUMNS}
                empty="No event is recorded against this list."
              />
            </Section>
          </>
        )}
      </Loaded>
    </Section>
  );
}
