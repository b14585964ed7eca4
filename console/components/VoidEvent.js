import { send } from '../api.js';
import Action from './Action.js';
import Field from './Field.js';
import VoidPreview from './VoidPreview.js';

export default function VoidEvent({ event }) {
  const path = `/events/${event.id}/void`;
  return (
    <Action
      label="Void"
      title={`Void ${event.docNumber}`}
      onSubmit={values => send('POST', path, values)}
    >
      <p>
        Stock becomes what it would be without this event, and its EPCIS records
        are declared in error. This cannot be undone.
      </p>
      <Field label="Reason" name="reason" />
      <VoidPreview path={path} />
    </Action>
  );
}
