import { Link } from 'react-router';
import { download } from '../../api.js';
import Field from '../../components/forms/Field.js';
import Form from '../../components/forms/Form.js';
import Loaded from '../../components/Loaded.js';
import Section from '../../components/Section.js';
import Time from '../../components/Time.js';
import { useQuery } from '../../queries.js';
import { refresh } from '../../refresh.js';

const FORMATS = [
  ['xml', 'EPCIS 1.2 XML'],
  ['json', 'EPCIS 2.0 JSON'],
];

const Note = ({ tone = 'info', children }) => (
  <div className={`notice ${tone}`} role="note">
    <p>{children}</p>
  </div>
);

/** What the customer gets with a shipment: its EPCIS file and packing list. */
export default function CustomerFiles({ eventId }) {
  const query = useQuery(`/events/${eventId}/shipment`);

  async function fetchFile({ format }) {
    await download(
      `/events/${eventId}/epcis?format=${format}`,
      `${query.data.docNumber}.${format}`,
    );
    await refresh();
  }

  const offer = ({ codeCount, uncommissioned, links, fetchedAt, changed }) => (
    <>
      {changed && (
        <Note tone="warning">
          This shipment has changed since its file was downloaded on{' '}
          <Time value={fetchedAt} />.{' '}
          {codeCount > 0
            ? 'Send the customer a new one.'
            : 'Tell the customer to discard it.'}
        </Note>
      )}
      {codeCount === 0 ? (
        <p className="card empty">This shipment took no goods.</p>
      ) : (
        <div className="card stack">
          <Form inline submitLabel="Download" onSubmit={fetchFile}>
            <Field label="File format" name="format" options={FORMATS} />
          </Form>
          {uncommissioned > 0 && (
            <Note>
              For {uncommissioned} of {codeCount} codes, no commissioning event
              gives the lot and expiry. The file has them in the field sct:lots,
              which the customer's system may not read.
            </Note>
          )}
          {links > 0 && (
            <Note>
              Codes and GLNs whose company prefix is not in Settings are written
              as GS1 Digital Links ({links} here). If the customer takes only
              URNs, add those prefixes first.
            </Note>
          )}
        </div>
      )}
    </>
  );

  return (
    <Section
      title="For the customer"
      actions={
        query.data?.codeCount > 0 && (
          <Link className="button" to={`/events/${eventId}/packing-list`}>
            Packing list
          </Link>
        )
      }
    >
      <Loaded query={query}>{offer}</Loaded>
    </Section>
  );
}
