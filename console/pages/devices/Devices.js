import { holdsWordsOf } from '../../../core/folded.js';
import { send } from '../../api.js';
import Access from '../../components/Access.js';
import Action from '../../components/forms/Action.js';
import Download from '../../components/forms/Download.js';
import FilterForm from '../../components/forms/FilterForm.js';
import Listing from '../../components/Listing.js';
import Section from '../../components/Section.js';
import Time from '../../components/Time.js';
import { useFilters } from '../../queries.js';
import ScannerTest from './ScannerTest.js';

const DEVICE_COLUMNS = {
  'Device ID': device => <strong>{device.id}</strong>,
  'Used by': ({ userNames: [latest, ...earlier] }) => (
    <>
      {latest}
      {earlier.length > 0 && <small>Earlier: {earlier.join(', ')}</small>}
    </>
  ),
  Location: device => device.locationName,
  Enrolled: device => <Time value={device.enrolledAt} />,
  'Last seen': device => <Time value={device.lastSeenAt} otherwise="Never" />,
  'App version': device => device.appVersion,
  Status: device => <Access ended={device.revokedAt && 'Revoked'} />,
};

const UPLOAD_COLUMNS = {
  'Device ID': upload => <strong>{upload.deviceId}</strong>,
  'Sent by': upload => upload.userName,
  Received: upload => <Time value={upload.createdAt} />,
  Size: upload => `${Math.ceil(upload.size / 1024).toLocaleString('en')} kB`,
};

const revoke = ({ id, revokedAt }) =>
  !revokedAt && (
    <Action
      label="Revoke"
      title="Revoke device"
      onSubmit={() => send('DELETE', `/devices/${encodeURIComponent(id)}`)}
    >
      <p>
        Phone {id} is signed out at once. Events that it has not sent stay on it
        until it is enrolled with a new invitation.
      </p>
    </Action>
  );

const fetchUpload = ({ id }) => (
  <Download
    look="quiet"
    path={`/diagnostics/${id}`}
    filename={`diagnostics-${id}.zip`}
  />
);

export default function Devices() {
  const [{ search = '' }] = useFilters();
  const matches = holdsWordsOf(search);

  return (
    <>
      <Section main title="Devices">
        <FilterForm
          fields={{
            search: { label: 'Operator, location or ID', type: 'search' },
          }}
        />
        <Listing
          path="/devices"
          filter={({ id, locationName, userNames }) =>
            matches([id, locationName, ...userNames].join(' '))
          }
          columns={DEVICE_COLUMNS}
          actions={revoke}
          empty={
            search
              ? 'No phone matches. Try fewer letters.'
              : 'No phones yet. One appears here when it enrols with an invitation.'
          }
        />
      </Section>
      <Section
        title="Diagnostics"
        about="Each is a zip of one phone's database and log."
      >
        <Listing
          path="/diagnostics"
          columns={UPLOAD_COLUMNS}
          actions={fetchUpload}
          empty="None yet. Ask the operator to tap Send diagnostics in Settings."
        />
      </Section>
      <ScannerTest />
    </>
  );
}
