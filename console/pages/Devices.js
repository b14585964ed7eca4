import { download, send } from '../api.js';
import Access from '../components/Access.js';
import Action from '../components/Action.js';
import Form from '../components/Form.js';
import Listing from '../components/Listing.js';
import ScannerTest from '../components/ScannerTest.js';
import Section from '../components/Section.js';
import Time from '../components/Time.js';

const DEVICE_COLUMNS = {
  'Device ID': device => <strong>{device.id}</strong>,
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
  <Form
    inline
    look="quiet"
    submitLabel="Download"
    onSubmit={() => download(`/diagnostics/${id}`, `diagnostics-${id}.zip`)}
  />
);

export default function Devices() {
  return (
    <>
      <Section main title="Devices">
        <Listing
          path="/devices"
          columns={DEVICE_COLUMNS}
          actions={revoke}
          empty="No phones yet. One appears here when it enrols with an invitation."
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
