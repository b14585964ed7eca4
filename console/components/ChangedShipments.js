import { Link } from 'react-router';
import { send } from '../api.js';
import { useQuery } from '../queries.js';
import Action from './Action.js';

/** Says which shipments have changed since their file was downloaded. */
export default function ChangedShipments() {
  const { data = [] } = useQuery('/shipments/changed');
  return data.map(({ id, docNumber }) => (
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
