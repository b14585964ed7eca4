import { send } from '../api.js';
import { FLAGS } from '../words.js';
import Action from './Action.js';
import Field from './Field.js';
import KeyList from './KeyList.js';
import Time from './Time.js';

/** One flag of an event, with its codes, and its note or the button that adds one. */
export default function FlaggedCodes({ eventId, flag, dealtWith, ...codes }) {
  const action = (
    <Action
      label="Mark as dealt with"
      title={FLAGS[flag]}
      onSubmit={({ note }) =>
        send('POST', `/events/${eventId}/flags`, { flag, note })
      }
    >
      <Field
        label="Note"
        name="note"
        hint="What was found, or done about it."
      />
    </Action>
  );
  return (
    <KeyList {...codes} title={FLAGS[flag]} actions={!dealtWith && action}>
      {dealtWith && (
        <p className="notice success">
          <span>
            Dealt with by {dealtWith.by} on <Time value={dealtWith.at} />:{' '}
            {dealtWith.note}
          </span>
        </p>
      )}
    </KeyList>
  );
}
