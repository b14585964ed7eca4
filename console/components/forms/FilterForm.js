import { useState } from 'react';
import { useFilters } from '../../queries.js';
import Field from './Field.js';
import Form from './Form.js';

/**
 * Edits the filters in the page's address. `fields` maps each one's name to its
 * Field's props. A choice takes effect at once, and typed text on submitting.
 */
export default function FilterForm({ fields, submitLabel = 'Search' }) {
  const [filters, setFilters] = useFilters();
  return (
    <Form inline submitLabel={submitLabel} onSubmit={setFilters}>
      {Object.entries(fields).map(([name, field]) => (
        <Filter key={name} name={name} given={filters[name] ?? ''} {...field} />
      ))}
    </Form>
  );
}

/** Holds what is typed, and follows the address when a link or Back changes that. */
function Filter({ given, ...field }) {
  const [typed, setTyped] = useState({ given, value: given });
  if (typed.given !== given) {
    setTyped({ given, value: given });
  }
  return (
    <Field
      optional
      autoCapitalize="none"
      {...field}
      value={typed.value}
      onChange={event => {
        setTyped({ given, value: event.target.value });
        if (field.options) {
          event.target.form.requestSubmit();
        }
      }}
    />
  );
}
