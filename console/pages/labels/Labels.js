import { Link, useNavigate } from 'react-router';
import { send } from '../../api.js';
import Action from '../../components/forms/Action.js';
import Choice from '../../components/forms/Choice.js';
import Field from '../../components/forms/Field.js';
import Loaded from '../../components/Loaded.js';
import Section from '../../components/Section.js';
import Table from '../../components/Table.js';
import Time from '../../components/Time.js';
import { usePages } from '../../queries.js';
import { optionsOf } from '../../words.js';

const COLUMNS = {
  Batch: batch => <Link to={`/labels/${batch.id}`}>Batch {batch.number}</Link>,
  Labels: batch => batch.count,
  'First SSCC': batch => <span className="code">{batch.firstSscc}</span>,
  'Last SSCC': batch => <span className="code">{batch.lastSscc}</span>,
  Text: batch => batch.note,
  Made: batch => <Time value={batch.createdAt} />,
  By: batch => batch.userName,
};

// Settings also lists suppliers' prefixes, so of several none is assumed.
const prefixOptions = ({ companyPrefixes }) => [
  ...(companyPrefixes.length > 1 ? [['', 'Choose your own']] : []),
  ...optionsOf(companyPrefixes),
];

export default function Labels() {
  const query = usePages('/labels', {}, 'batches');
  const navigate = useNavigate();

  async function draw({ count, extension, ...texts }) {
    const { id } = await send('POST', '/labels', {
      ...texts,
      count: Number(count),
      extension: Number(extension),
    });
    navigate(`/labels/${id}`);
  }

  return (
    <Section
      main
      title="Labels"
      about="SSCC labels for new cases and pallets. No number is given out twice."
      actions={
        <Action
          label="New labels"
          look="primary"
          submitLabel="Make labels"
          onSubmit={draw}
        >
          <Field
            label="How many"
            name="count"
            type="number"
            min={1}
            max={1000}
            defaultValue={8}
          />
          <Choice
            label="Company prefix"
            name="prefix"
            path="/config"
            optionsOf={prefixOptions}
            empty="Add your GS1 company prefix in Settings first."
          />
          <Field
            label="Extension digit"
            name="extension"
            options={optionsOf([...'0123456789'])}
            hint="If another system also makes SSCCs, choose a digit that it never uses."
          />
          <Field
            label="Text"
            name="note"
            optional
            maxLength={60}
            hint="Optional. Printed under the company's name."
          />
        </Action>
      }
    >
      <Loaded query={query}>
        {page => (
          <Table
            {...page}
            columns={COLUMNS}
            empty="No labels yet. Make some, stick one on a pallet and scan it first in an aggregation."
          />
        )}
      </Loaded>
    </Section>
  );
}
