import { useParams } from 'react-router';
import { chunksOf } from '../../../core/chunks.js';
import { download } from '../../api.js';
import Field from '../../components/forms/Field.js';
import Form from '../../components/forms/Form.js';
import Loaded from '../../components/Loaded.js';
import Section from '../../components/Section.js';
import { useFilters, useQuery } from '../../queries.js';
import SsccLabel from './SsccLabel.js';
import '../../styles/labels.css';

const A6 = { size: '105mm 148mm', perSheet: 1 };

const FORMATS = new Map([
  ['a6', { ...A6, name: 'A6 labels' }],
  ['a4-4', { name: 'A4 sheets of 4', size: 'A4', perSheet: 4 }],
  ['a4-8', { name: 'A4 sheets of 8', size: 'A4', perSheet: 8 }],
  ['zpl-203', { ...A6, name: 'ZPL, 203 dpi', dpi: 203 }],
  ['zpl-300', { ...A6, name: 'ZPL, 300 dpi', dpi: 300 }],
]);

export default function LabelBatch() {
  const query = useQuery(`/labels/${useParams().id}`);
  const [{ format = 'a6' }, setFilters] = useFilters();
  const { size, perSheet, dpi } = FORMATS.get(format) ?? A6;

  const sheets = ({ id, number, companyName, note, ssccs }) => (
    <>
      <style>{`@page { size: ${size}; margin: 0 }`}</style>
      <div className="card screen-only">
        <Form
          inline
          submitLabel={dpi ? 'Download' : 'Print'}
          onSubmit={() =>
            dpi
              ? download(`/labels/${id}/zpl?dpi=${dpi}`, `labels-${number}.zpl`)
              : window.print()
          }
        >
          <Field
            label="Format"
            value={format}
            options={[...FORMATS].map(([value, { name }]) => [value, name])}
            onChange={event => setFilters({ format: event.target.value })}
          />
        </Form>
      </div>
      <div className="label-sheets" data-per-sheet={perSheet}>
        {chunksOf(ssccs, perSheet).map(sheet => (
          <div key={sheet[0]}>
            {sheet.map(sscc => (
              <SsccLabel key={sscc} {...{ companyName, note, sscc }} />
            ))}
          </div>
        ))}
      </div>
    </>
  );

  return (
    <Section
      main
      title={query.data ? `Batch ${query.data.number}` : 'Batch'}
      about="Print at 100%. Printing again repeats the same numbers, and each belongs on one case or pallet."
    >
      <Loaded query={query}>{sheets}</Loaded>
    </Section>
  );
}
