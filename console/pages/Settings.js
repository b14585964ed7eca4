import { Fragment } from 'react';
import { MAX_CODES_PER_EVENT } from '../../core/limits.js';
import { OPERATION_NAMES } from '../../core/operations.js';
import { send } from '../api.js';
import Field from '../components/Field.js';
import Form from '../components/Form.js';
import Loaded from '../components/Loaded.js';
import Section from '../components/Section.js';
import Tick from '../components/Tick.js';
import { useQuery } from '../queries.js';
import { capitalised } from '../words.js';

const SWITCHES = {
  manualEntryAllowed: [
    'Allow manual entry',
    'Operators may type a code that will not scan.',
  ],
  strictPicking: [
    'Strict picking',
    'An event with a list finishes only when every line is exact.',
  ],
  autoNextOnComplete: [
    'Open Review when a list is complete',
    'The operator still confirms.',
  ],
};

const save = (values, data) =>
  send('PATCH', '/config', {
    companyPrefixes: values.companyPrefixes.split(/[\s,;]+/).filter(Boolean),
    maxUnitsPerEvent: Number(values.maxUnitsPerEvent),
    docNumberPattern: values.docNumberPattern,
    enabledOps: data.getAll('enabledOps'),
    ...Object.fromEntries(
      Object.keys(SWITCHES).map(name => [name, data.has(name)]),
    ),
  });

const form = config => (
  <div className="card narrow">
    <Form
      submitLabel="Save"
      doneText="Saved. Phones that are online have it now."
      onSubmit={save}
    >
      {/* Redrawn when the stored settings change, so that old values are not saved back. */}
      <Fragment key={JSON.stringify(config)}>
        <Field
          label="GS1 company prefixes"
          name="companyPrefixes"
          optional
          defaultValue={config.companyPrefixes.join(', ')}
          hint="Yours and your suppliers', 6 to 12 digits each, separated by commas."
        />
        <Field
          label="Most units per event"
          name="maxUnitsPerEvent"
          type="number"
          min={1}
          max={MAX_CODES_PER_EVENT}
          defaultValue={config.maxUnitsPerEvent}
          hint="Counts scanned labels: a full pallet is one."
        />
        <Field
          label="Document number pattern"
          name="docNumberPattern"
          autoCapitalize="none"
          defaultValue={config.docNumberPattern}
          hint="Needs {date} and {seq}. May have {op} and {device}."
        />
        {Object.entries(SWITCHES).map(([name, [label, hint]]) => (
          <Tick
            key={name}
            name={name}
            label={label}
            hint={hint}
            defaultChecked={config[name]}
          />
        ))}
        <fieldset>
          <legend>Operations on phones</legend>
          <div className="columns">
            {OPERATION_NAMES.map(op => (
              <Tick
                key={op}
                name="enabledOps"
                value={op}
                label={capitalised(op)}
                defaultChecked={config.enabledOps.includes(op)}
              />
            ))}
          </div>
        </fieldset>
      </Fragment>
    </Form>
  </div>
);

export default function Settings() {
  return (
    <Section
      main
      title="Settings"
      about="A draft that is already open keeps the settings it started with."
    >
      <Loaded query={useQuery('/config')}>{form}</Loaded>
    </Section>
  );
}
