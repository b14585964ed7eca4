import { holdsWordsOf } from '../../core/folded.js';
import { read, send } from '../api.js';
import Action from '../components/forms/Action.js';
import Field from '../components/forms/Field.js';
import FilterForm from '../components/forms/FilterForm.js';
import IdentityFields from '../components/forms/IdentityFields.js';
import SpreadsheetImport from '../components/forms/SpreadsheetImport.js';
import Listing from '../components/Listing.js';
import Section from '../components/Section.js';
import { useFilters } from '../queries.js';

const ADDRESS_LABELS = {
  streetAddressOne: 'Street',
  streetAddressTwo: 'Second line',
  city: 'City',
  state: 'State or province',
  postalCode: 'Postal code',
  countryCode: 'Country',
};

const addressLine = ({ address }) => Object.values(address).join(', ');

const COLUMNS = {
  Name: partner => <strong>{partner.name}</strong>,
  GLN: partner => <span className="code">{partner.gln}</span>,
  Address: addressLine,
};

/** The request's body. A field that `values` lacks is taken from `stored`. */
const partnerOf = (values, stored) => ({
  gln: values.gln,
  name: values.name ?? stored.name,
  address: Object.fromEntries(
    Object.keys(ADDRESS_LABELS).map(part => [
      part,
      values[`address.${part}`] ?? stored.address[part],
    ]),
  ),
});

async function saveEdits(shown, edits) {
  const partners = await read('/partners');
  const stored = partners.find(partner => partner.id === shown.id) ?? shown;
  await send('PUT', `/partners/${shown.id}`, partnerOf(edits, stored));
}

const fields = partner => (
  <>
    <IdentityFields
      record={partner}
      kind="GLN"
      hint="13 digits. The address below is optional, and goes into shipments’ files."
    />
    {Object.entries(ADDRESS_LABELS).map(([part, label]) => (
      <Field
        key={part}
        label={label}
        name={`address.${part}`}
        optional
        defaultValue={partner?.address[part]}
      />
    ))}
  </>
);

const actions = partner => (
  <>
    <Action
      label="Edit"
      title="Edit partner"
      submitLabel="Save"
      onlyEdited
      onSubmit={edits => saveEdits(partner, edits)}
    >
      {fields(partner)}
    </Action>
    <Action
      label="Delete"
      title="Delete partner"
      onSubmit={() => send('DELETE', `/partners/${partner.id}`)}
    >
      <p>
        The EPCIS tokens of {partner.name} stop working. Its events and
        deliveries are kept, and show its GLN instead.
      </p>
    </Action>
  </>
);

export default function Partners() {
  const [{ search = '' }] = useFilters();
  const matches = holdsWordsOf(search);
  return (
    <Section
      main
      title="Partners"
      about="Suppliers and customers. Phones offer them by name."
      actions={
        <>
          <SpreadsheetImport path="/partners/import">
            Columns: GLN, Name and, if you wish, Street, Second line, City,
            State, Postal code and Country. A GLN that is already here is
            updated.
          </SpreadsheetImport>
          <Action
            label="Add partner"
            look="primary"
            submitLabel="Save"
            onSubmit={values => send('POST', '/partners', partnerOf(values))}
          >
            {fields()}
          </Action>
        </>
      }
    >
      <FilterForm
        fields={{ search: { label: 'Name, GLN or address', type: 'search' } }}
      />
      <Listing
        path="/partners"
        filter={one => matches(`${one.name} ${one.gln} ${addressLine(one)}`)}
        columns={COLUMNS}
        actions={actions}
        empty={
          search.trim()
            ? 'No partner matches. Try fewer letters or digits.'
            : 'No partners yet. Add one, or import a spreadsheet.'
        }
      />
    </Section>
  );
}
