import { send } from '../../api.js';
import Action from '../forms/Action.js';
import ReasonField from '../forms/ReasonField.js';
import VoidPreview from './VoidPreview.js';

/** `isDelivery` says that the event is one of those of a supplier's delivery. */
export default function VoidEvent({ event, isDelivery }) {
  const path = `/events/${event.id}/void`;
  return (
    <Action
      label="Void"
      look=""
      title={`Void ${event.docNumber}`}
      onSubmit={values => send('POST', path, values)}
    >
      <p>
        Stock becomes what it would be without this event, and its EPCIS records
        are declared in error. This cannot be undone.
      </p>
      {isDelivery && (
        <p>
          The whole delivery is voided. What was scanned stays, but loses the
          contents, lots and expiry dates that only the file gave it. The file
          can then be imported again.
        </p>
      )}
      <ReasonField />
      <VoidPreview path={path} />
    </Action>
  );
}
