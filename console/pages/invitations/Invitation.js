import { qrcode } from 'bwip-js/browser';
import { useState } from 'react';
import { useParams } from 'react-router';
import { invitationText } from '../../../core/invitation.js';
import { isLoopback, readServerAddress } from '../../../core/serverAddress.js';
import Field from '../../components/forms/Field.js';
import Loaded from '../../components/Loaded.js';
import PrintButton from '../../components/PrintButton.js';
import Section from '../../components/Section.js';
import Time from '../../components/Time.js';
import { useQuery } from '../../queries.js';
import { symbolUrl } from '../../symbolUrl.js';

const qrImage = text =>
  symbolUrl(qrcode, { text, backgroundcolor: 'FFFFFF', padding: 16 });

/** The address as a phone reads it, and why a phone might not get there. */
function readAddress(typed) {
  const address = typed.trim().replace(/#.*/, '');
  const { url, host } = readServerAddress(address, { allowHttp: true });
  if (!url) {
    return { warnings: [] };
  }
  const warnings = [
    readServerAddress(address, { allowHttp: false }).problem &&
      'Phones refuse a plain HTTP address. Give one that starts with https://.',
    isLoopback(host) &&
      'Only this computer can use this address. For a phone, give the name by which it reaches the server.',
    /\/(admin|app)\/*$/.test(address) &&
      `That is the address of a page, not of the server. The code carries ${url} instead.`,
  ];
  return { server: url, warnings: warnings.filter(Boolean) };
}

export default function Invitation() {
  const query = useQuery(`/invitations/${useParams().id}`);
  const { data: me } = useQuery('/me');
  const [address, setAddress] = useState(
    me.publicUrl ?? window.location.origin,
  );
  const { server, warnings } = readAddress(address);

  function sheet({
    code,
    status,
    userName,
    username,
    locationName,
    expiresAt,
  }) {
    if (status !== 'open') {
      return (
        <p className="notice info">
          This invitation is {status}.{' '}
          {status === 'unusable'
            ? `Enable ${userName} under Users first.`
            : 'Make a new one to enrol another phone.'}
        </p>
      );
    }
    const text = invitationText({ server, invitationCode: code });
    return (
      <div className="stack narrow">
        <div className="screen-only stack">
          <Field
            label="Server address"
            type="url"
            maxLength={200}
            value={address}
            onChange={event => setAddress(event.target.value)}
            hint="Change it if phones reach the server by another name."
          />
          {warnings.map(warning => (
            <p key={warning} className="notice warning" role="alert">
              {warning}
            </p>
          ))}
        </div>
        <div className="card stack invitation">
          <h2>
            {userName} at {locationName}
          </h2>
          {server ? (
            <img src={qrImage(text)} alt="Invitation QR code" />
          ) : (
            <p className="notice danger">
              The server address must start with https:// and hold no spaces.
            </p>
          )}
          <output className="secret" aria-label="Invitation code">
            {code}
          </output>
          <p>
            Scan this in the app, or type the code and {server}. Then sign in as{' '}
            <strong>{username}</strong>.
          </p>
          <small>
            Works once, until <Time value={expiresAt} />.
          </small>
        </div>
      </div>
    );
  }

  return (
    <Section
      main
      title="Invitation"
      actions={query.data?.status === 'open' && <PrintButton />}
    >
      <Loaded query={query}>{sheet}</Loaded>
    </Section>
  );
}
