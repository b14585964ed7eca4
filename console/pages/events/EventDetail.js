import { Link, useParams } from 'react-router';
import { OPERATIONS } from '../../../core/operations.js';
import Facts from '../../components/Facts.js';
import CodeLink from '../../components/goods/CodeLink.js';
import CodeTable from '../../components/goods/CodeTable.js';
import VoidEvent from '../../components/goods/VoidEvent.js';
import Loaded from '../../components/Loaded.js';
import Section from '../../components/Section.js';
import Time from '../../components/Time.js';
import { usePlaceNames, useQuery } from '../../queries.js';
import { capitalised, FLAGS } from '../../words.js';
import CustomerFiles from './CustomerFiles.js';
import EventPick from './EventPick.js';
import FlaggedCodes from './FlaggedCodes.js';

const SCAN_COLUMNS = {
  Level: code => capitalised(code.level),
  Time: code => <Time value={code.scannedAt} />,
  Entry: code => (code.manual ? 'Typed' : 'Scanned'),
};

const wasScanned = ({ op }) => !OPERATIONS[op].byOffice;

// A reason is one of the operation's own words, or the operator's text.
const reasonOf = ({ op, reason }) =>
  OPERATIONS[op].reasons?.includes(reason) ? capitalised(reason) : reason;

export default function EventDetail() {
  const query = useQuery(`/events/${useParams().id}`);
  const placeName = usePlaceNames();

  const detail = ({ report, flags, ...event }) => (
    <>
      {event.voided && (
        <p className="notice danger" role="status">
          <span>
            Voided by {event.voided.by} on <Time value={event.voided.at} />:{' '}
            {event.voided.reason}
          </span>
        </p>
      )}
      <Facts
        facts={{
          Operation: capitalised(event.op),
          Location: placeName(event.siteGln),
          Counterpart: placeName(event.counterpartGln),
          Container: event.parentKey && <CodeLink value={event.parentKey} />,
          'Order number': event.orderNumber,
          Delivery: event.deliveryId && (
            <Link to={`/deliveries/${event.deliveryId}`}>
              Announced and received
            </Link>
          ),
          Reason: reasonOf(event),
          Confirmed: <Time value={event.eventTime} />,
          Received: <Time value={event.recordTime} />,
          Operator: event.userName,
          'Device ID': event.deviceId,
          Flags: flags.map(({ flag }) => FLAGS[flag]).join(', '),
          'The phone reported':
            report &&
            `${report.missingCount} missing, ${report.extraCount} extra`,
          Count: event.countId && !event.voided && (
            <Link to={`/counts/${event.id}`}>Missing and extra</Link>
          ),
        }}
      />
      {OPERATIONS[event.op].ships && <CustomerFiles eventId={event.id} />}
      {flags.map(flag => (
        <FlaggedCodes key={flag.flag} eventId={event.id} {...flag} />
      ))}
      <EventPick eventId={event.id} />
      <Section
        title={`${wasScanned(event) ? 'Scanned codes' : 'Codes'}: ${event.codeCount}`}
      >
        <CodeTable
          rows={event.codes}
          columns={wasScanned(event) ? SCAN_COLUMNS : {}}
          empty={
            event.allChildren
              ? 'Everything was taken out of the container.'
              : 'This event has no codes.'
          }
        />
      </Section>
    </>
  );

  return (
    <Section
      main
      title={query.data?.docNumber ?? 'Event'}
      actions={
        query.data &&
        !query.data.voided && (
          <VoidEvent
            event={query.data}
            isDelivery={OPERATIONS[query.data.op].announces}
          />
        )
      }
    >
      <Loaded query={query}>{detail}</Loaded>
    </Section>
  );
}
