import { useId, useState } from 'react';
import { OPERATION_NAMES, OPERATIONS } from '../../../core/operations.js';
import { withQuery } from '../../api.js';
import Button from '../../components/Button.js';
import Choice from '../../components/forms/Choice.js';
import Field from '../../components/forms/Field.js';
import { usePlaces, useProductNames, useQuery } from '../../queries.js';
import { optionsOf, placeOptions } from '../../words.js';

const OPS = optionsOf(
  OPERATION_NAMES.filter(op => OPERATIONS[op].fields.pickList),
);

/** The request's body, from the values of these fields. */
export function pickListOf({
  name,
  op,
  location,
  counterpart,
  orderNumber,
  ...values
}) {
  const lines = [];
  for (let at = 0; `lines.${at}.gtin` in values; at++) {
    lines.push({
      gtin: values[`lines.${at}.gtin`],
      quantity: values[`lines.${at}.quantity`],
    });
  }
  return { name, op, location, counterpart, orderNumber, lines };
}

const suggestions = (id, pairs) => (
  <datalist id={id}>
    {pairs.map(([value, text]) => (
      <option key={value} value={value} label={text} />
    ))}
  </datalist>
);

export default function PickListFields({ list }) {
  const id = useId();

  const counterparts = placeOptions(usePlaces(), 'gln');

  const [op, setOp] = useState(list?.op ?? 'shipment');
  const [lines, setLines] = useState(
    list?.lines ?? [{ gtin: '', expectedQty: '' }],
  );
  const [typed, setTyped] = useState('');

  const products = useProductNames(
    lines.map(line => line.gtin.padStart(14, '0')),
  );
  const found = useQuery(withQuery('/products/search', { search: typed }));
  const matching =
    found.data?.products.map(({ gtin, name }) => [gtin, name]) ?? [];
  const change = (at, field) => event => {
    setLines(lines.with(at, { ...lines[at], [field]: event.target.value }));
    setTyped(field === 'gtin' ? event.target.value : '');
  };

  return (
    <>
      <Field
        label="Name"
        name="name"
        defaultValue={list?.name}
        hint="Operators choose the list by it."
      />
      <Field
        label="Operation"
        name="op"
        options={OPS}
        value={op}
        onChange={event => setOp(event.target.value)}
      />
      <Choice
        label="Location"
        name="location"
        path="/locations"
        optionsOf={locations => placeOptions(locations, 'gln')}
        defaultValue={list?.locationGln}
        empty="Add one under Locations first."
      />
      {OPERATIONS[op].counterpart && (
        <Field
          label="Counterpart"
          name="counterpart"
          optional
          list={`${id}-places`}
          defaultValue={list?.counterpartGln}
          hint="Optional: a GLN, or the name of a partner or location."
        />
      )}
      {OPERATIONS[op].fields.orderNumber && (
        <Field
          label="Order number"
          name="orderNumber"
          optional
          defaultValue={list?.orderNumber}
          hint="Optional: the customer’s own, for the shipment’s EPCIS file."
        />
      )}
      {lines.map((line, at) => (
        <fieldset key={at} className="line" aria-label={`Line ${at + 1}`}>
          <Field
            label="GTIN"
            name={`lines.${at}.gtin`}
            list={`${id}-products`}
            value={line.gtin}
            onChange={change(at, 'gtin')}
            hint={products.get(line.gtin.padStart(14, '0'))}
          />
          <Field
            label="Quantity"
            name={`lines.${at}.quantity`}
            inputMode="numeric"
            value={line.expectedQty}
            onChange={change(at, 'expectedQty')}
          />
          {lines.length > 1 && (
            <Button
              look="quiet"
              onClick={() => setLines(lines.toSpliced(at, 1))}
            >
              Remove
            </Button>
          )}
        </fieldset>
      ))}
      <Button
        onClick={() => setLines([...lines, { gtin: '', expectedQty: '' }])}
      >
        Add line
      </Button>
      {suggestions(`${id}-places`, counterparts)}
      {suggestions(`${id}-products`, matching)}
    </>
  );
}
