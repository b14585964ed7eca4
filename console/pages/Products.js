import { send } from '../api.js';
import Action from '../components/forms/Action.js';
import Field from '../components/forms/Field.js';
import FilterForm from '../components/forms/FilterForm.js';
import IdentityFields from '../components/forms/IdentityFields.js';
import SpreadsheetImport from '../components/forms/SpreadsheetImport.js';
import Loaded from '../components/Loaded.js';
import Section from '../components/Section.js';
import Table from '../components/Table.js';
import { useFilters, usePages } from '../queries.js';

const COLUMNS = {
  Name: product => <strong>{product.name}</strong>,
  GTIN: product => <span className="code">{product.gtin}</span>,
  'Alternate GTINs': product => product.altGtins.join(', '),
};

const fields = product => (
  <>
    <IdentityFields
      record={product}
      kind="GTIN"
      hint="8, 12, 13 or 14 digits."
    />
    <Field
      label="Alternate GTINs"
      name="altGtins"
      optional
      defaultValue={product?.altGtins.join(', ')}
      hint="Optional, separated by commas. They count as this product in picking."
    />
  </>
);

const actions = product => (
  <>
    <Action
      label="Edit"
      title="Edit product"
      submitLabel="Save"
      onlyEdited
      onSubmit={values => send('PUT', `/products/${product.gtin}`, values)}
    >
      {fields(product)}
    </Action>
    <Action
      label="Delete"
      title="Delete product"
      onSubmit={() => send('DELETE', `/products/${product.gtin}`)}
    >
      <p>
        Stock and events of {product.name} are kept, and show its GTIN instead.
      </p>
    </Action>
  </>
);

export default function Products() {
  const [{ search }] = useFilters();
  const query = usePages('/products/search', { search }, 'products');

  return (
    <Section
      main
      title="Products"
      actions={
        <>
          <SpreadsheetImport path="/products/import">
            Columns: GTIN, Name and, if you have any, Alternate GTINs. A GTIN
            that is already here is updated.
          </SpreadsheetImport>
          <Action
            label="Add product"
            look="primary"
            submitLabel="Save"
            onSubmit={values => send('POST', '/products', values)}
          >
            {fields()}
          </Action>
        </>
      }
    >
      <FilterForm
        fields={{ search: { label: 'Name or GTIN', type: 'search' } }}
      />
      <Loaded query={query}>
        {page => (
          <Table
            {...page}
            rowKey={product => product.gtin}
            columns={COLUMNS}
            actions={actions}
            empty={
              search
                ? 'No product matches. Try fewer letters or digits.'
                : 'No products yet. Add one, or import a spreadsheet.'
            }
          />
        )}
      </Loaded>
    </Section>
  );
}
