import { Link } from 'react-router';
import { send } from '../../api.js';
import Action from '../../components/forms/Action.js';
import { useList } from '../../queries.js';

/** Says which shipments have changed since their file was downloaded. */
export default function ChangedShipments() {
  return useList('/shipments/changed').map(({ id, docNumber }) => (
    <div key={id} className="notice warning" role="note">
      <div className="row">
        <p>
          <Link to={`/events/${id}`}>{docNumber}</Link> has changed since its
          file was downloaded.
        </p>
        <Action
          label="Dismiss"
          title="Dismiss notice"
          onSubmit={() => send('DELETE', `/shipments/changed/${id}`)}
        >
          <p>The customer may still hold the earlier file of {docNumber}.</p>
        </Action>
      </div>
    </div>
  ));
}
