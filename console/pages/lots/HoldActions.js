import { useState } from 'react';
import { send } from '../../api.js';
import Action from '../../components/forms/Action.js';
import Field from '../../components/forms/Field.js';
import ReasonField from '../../components/forms/ReasonField.js';
import Tick from '../../components/forms/Tick.js';
import { usePlaceNames, usePlaces } from '../../queries.js';
import { placeOptions } from '../../words.js';

function HoldFields({ hold }) {
  const places = usePlaces();
  const placeName = usePlaceNames();
  const [listed, setListed] = useState(hold?.allowedGlns ?? []);
  const others = places.filter(({ gln }) => !listed.includes(gln));
  return (
    <>
      <ReasonField
        defaultValue={hold?.reason}
        hint="Operators see it when they scan the lot."
      />
      <Field
        label="May still be shipped to"
        optional
        options={[['', 'Add a place…'], ...placeOptions(others, 'gln')]}
        value=""
        onChange={event => setListed([...listed, event.target.value])}
        hint="Optional: the supplier, or a quarantine site."
      />
      {listed.map(gln => (
        <Tick
          key={gln}
          name="allowedGlns"
          value={gln}
          label={placeName(gln)}
          defaultChecked
        />
      ))}
    </>
  );
}

const termsOf = ({ reason }, data) => ({
  reason,
  allowedGlns: data.getAll('allowedGlns'),
});

/** Places a hold on a lot, or edits and lifts its standing `hold`. */
export default function HoldActions({ gtin, lot, hold }) {
  if (!hold) {
    return (
      <Action
        key="place"
        label="Place hold"
        look="primary"
        title={`Hold lot ${lot}`}
        onSubmit={(...typed) =>
          send('POST', '/holds', { gtin, lot, ...termsOf(...typed) })
        }
      >
        <p>
          Phones refuse to ship this lot, also inside a container, and warn on
          any other scan of it. One that is offline hears when it reconnects.
        </p>
        <HoldFields />
      </Action>
    );
  }
  const path = `/holds/${hold.id}`;
  return (
    <>
      <Action
        label="Edit hold"
        submitLabel="Save"
        onSubmit={(...typed) => send('PATCH', path, termsOf(...typed))}
      >
        <HoldFields hold={hold} />
      </Action>
      <Action label="Lift hold" onSubmit={() => send('DELETE', path)}>
        <p>Lot {hold.lot} can be shipped to anyone again.</p>
      </Action>
    </>
  );
}
