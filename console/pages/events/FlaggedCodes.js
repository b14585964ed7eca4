import { send } from '../../api.js';
import Action from '../../components/forms/Action.js';
import Field from '../../components/forms/Field.js';
import Time from '../../components/Time.js';
import { FLAGS } from '../../words.js';
import KeyList from './KeyList.js';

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
