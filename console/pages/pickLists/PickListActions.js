import { send } from '../../api.js';
import Action from '../../components/forms/Action.js';
import PickListFields, { pickListOf } from './PickListFields.js';

/** What can be done to a list while it is open. */
export default function PickListActions({ list }) {
  const path = `/picklists/${list.id}`;
  return (
    list.status === 'open' && (
      <>
        <Action
          label="Edit"
          title="Edit picking list"
          submitLabel="Save"
          onSubmit={values => send('PUT', path, pickListOf(values))}
        >
          <PickListFields list={list} />
        </Action>
        <Action
          label="Close short"
          title="Close picking list"
          onSubmit={() => send('POST', `${path}/close`)}
        >
          <p>
            Phones stop offering the rest of {list.name}. What was picked stays
            on record.
          </p>
        </Action>
      </>
    )
  );
}
