import { MAX_CODES_PER_EVENT } from '../../core/limits.js';
import { OPERATION_NAMES } from '../../core/operations.js';
import { read, send } from '../api.js';
import Field from '../components/forms/Field.js';
import Form from '../components/forms/Form.js';
import Tick from '../components/forms/Tick.js';
import Loaded from '../components/Loaded.js';
import Section from '../components/Section.js';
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

const settingsOf = (values, data) => ({
  companyPrefixes: values.companyPrefixes.split(/[\s,;]+/).filter(Boolean),
  maxUnitsPerEvent: Number(values.maxUnitsPerEvent),
  docNumberPattern: values.docNumberPattern,
  enabledOps: data.getAll('enabledOps'),
  ...Object.fromEntries(
    Object.keys(SWITCHES).map(name => [name, data.has(name)]),
  ),
});

/** A typed list, with what others have added and removed since it was shown. */
const merged = (typed, shown, stored) => [
  ...typed.filter(item => stored.includes(item) || !shown.includes(item)),
  ...stored.filter(item => !shown.includes(item) && !typed.includes(item)),
];

// Only what was changed here is sent, so that a colleague's changes hold too.
async function save(typed, shown) {
  const stored = await read('/config');
  const changes = Object.entries(typed)
    .filter(([name, value]) => String(value) !== String(shown[name]))
    .map(([name, value]) => [
      name,
      Array.isArray(value) ? merged(value, shown[name], stored[name]) : value,
    ]);
  await send('PATCH', '/config', Object.fromEntries(changes));
}

// A control is keyed by its stored value: it follows a change to that, and
// otherwise keeps what is typed.
const form = config => (
  <div className="card narrow">
    <Form
      submitLabel="Save"
      doneText="Saved. Phones that are online have it now."
      onSubmit={(...typed) => save(settingsOf(...typed), config)}
    >
      <Field
        key={`prefixes ${config.companyPrefixes}`}
        label="GS1 company prefixes"
        name="companyPrefixes"
        optional
        defaultValue={config.companyPrefixes.join(', ')}
        hint="Yours and your suppliers', 6 to 12 digits each, separated by commas."
      />
      <Field
        key={`limit ${config.maxUnitsPerEvent}`}
        label="Most units per event"
        name="maxUnitsPerEvent"
        type="number"
        min={1}
        max={MAX_CODES_PER_EVENT}
        defaultValue={config.maxUnitsPerEvent}
        hint="Counts scanned labels: a full pallet is one."
      />
      <Field
        key={`pattern ${config.docNumberPattern}`}
        label="Document number pattern"
        name="docNumberPattern"
        autoCapitalize="none"
        defaultValue={config.docNumberPattern}
        hint="Needs {date} and {seq}. May have {op} and {device}."
      />
      {Object.entries(SWITCHES).map(([name, [label, hint]]) => (
        <Tick
          key={`${name} ${config[name]}`}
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
              key={`${op} ${config.enabledOps.includes(op)}`}
              name="enabledOps"
              value={op}
              label={capitalised(op)}
              defaultChecked={config.enabledOps.includes(op)}
            />
          ))}
        </div>
      </fieldset>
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
