import { send } from '../api.js';
import Action from '../components/forms/Action.js';
import Field from '../components/forms/Field.js';
import IdentityFields from '../components/forms/IdentityFields.js';
import Listing from '../components/Listing.js';
import Section from '../components/Section.js';
import { capitalised, optionsOf } from '../words.js';

const TYPES = optionsOf(['warehouse', 'factory', 'distribution']);

const COLUMNS = {
  Name: place => <strong>{place.name}</strong>,
  GLN: place => <span className="code">{place.gln}</span>,
  Type: place => capitalised(place.type),
};

const fields = place => (
  <>
    <IdentityFields
      record={place}
      kind="GLN"
      hint="13 digits. Records name the location by it, so it cannot change."
    />
    <Field
      label="Type"
      name="type"
      options={TYPES}
      defaultValue={place?.type}
    />
  </>
);

const edit = place => (
  <Action
    label="Edit"
    title="Edit location"
    submitLabel="Save"
    onlyEdited
    onSubmit={values => send('PUT', `/locations/${place.id}`, values)}
  >
    {fields(place)}
  </Action>
);

export default function Locations() {
  return (
    <Section
      main
      title="Locations"
      actions={
        <Action
          label="Add location"
          look="primary"
          submitLabel="Save"
          onSubmit={values => send('POST', '/locations', values)}
        >
          {fields()}
        </Action>
      }
    >
      <Listing
        path="/locations"
        columns={COLUMNS}
        actions={edit}
        empty="No locations yet. Add each factory, warehouse and distribution point."
      />
    </Section>
  );
}
