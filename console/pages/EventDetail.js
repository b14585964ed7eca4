import { useParams } from 'react-router';
import { OPERATIONS } from '../../core/operations.js';
import CodeLink from '../components/CodeLink.js';
import CodeTable from '../components/CodeTable.js';
import Facts from '../components/Facts.js';
import Loaded from '../components/Loaded.js';
import Section from '../components/Section.js';
import Table from '../components/Table.js';
import Time from '../components/Time.js';
import { usePlaceNames, useQuery } from '../queries.js';
import { capitalised, FLAGS } from '../words.js';

const SCAN_COLUMNS = {
  Level: code => capitalised(code.level),
  Time: code => <Time value={code.scannedAt} />,
  Entry: code => (code.manual ? 'Typed' : 'Scanned'),
};

// A reason is one of the operation's own words, or the operator's text.
const reasonOf = ({ op, reason }) =>
  OPERATIONS[op].reasons?.includes(reason)
    ? capitalised(reason.replaceAll('_', ' '))
    : reason;

const keyList = (title, count, keys = []) =>
  count > 0 &&
  keys.length > 0 && (
    <Section
      key={title}
      title={`${title}: ${count}`}
      about={keys.length < count && `The first ${keys.length} are listed.`}
    >
      <Table
        rows={keys}
        rowKey={key => key}
        columns={{ Code: key => <CodeLink value={key} /> }}
      />
    </Section>
  );

export default function EventDetail() {
  const query = useQuery(`/events/${useParams().id}`);
  const placeName = usePlaceNames();

  const detail = ({ report, flags, ...event }) => (
    <>
      <Facts
        facts={{
          Operation: capitalised(event.op),
          Location: placeName(event.siteGln),
          Counterpart: placeName(event.counterpartGln),
          Container: event.parentKey && <CodeLink value={event.parentKey} />,
          Reason: reasonOf(event),
          Confirmed: <Time value={event.eventTime} />,
          Received: <Time value={event.recordTime} />,
          Operator: event.userName,
          'Device ID': event.deviceId,
          Flags: flags.map(({ flag }) => FLAGS[flag]).join(', '),
          Expected: report?.expected,
          Missing: report?.missingCount,
          Extra: report?.extraCount,
        }}
      />
      {flags.map(({ flag, count, keys }) => keyList(FLAGS[flag], count, keys))}
      {keyList('Missing', report?.missingCount, report?.missing)}
      {keyList('Extra', report?.extraCount, report?.extra)}
      <Section title={`Scanned codes: ${event.codeCount}`}>
        <CodeTable
          rows={event.codes}
          columns={SCAN_COLUMNS}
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
    <Section main title={query.data?.docNumber ?? 'Event'}>
      <Loaded query={query}>{detail}</Loaded>
    </Section>
  );
}
