import moment from 'moment';
import { dayOf } from '../../core/docNumber.js';
import { failure } from '../../core/failure.js';
import { download, send, withQuery } from '../api.js';
import Access from '../components/Access.js';
import Action from '../components/Action.js';
import Field from '../components/Field.js';
import Form from '../components/Form.js';
import Listing from '../components/Listing.js';
import Section from '../components/Section.js';
import Time from '../components/Time.js';

const COLUMNS = {
  Name: token => <strong>{token.name}</strong>,
  Issued: token => <Time value={token.createdAt} />,
  Status: token => <Access ended={token.revokedAt && 'Revoked'} />,
};

async function downloadDays({ from, to }) {
  if (to < from) {
    throw failure('invalid', 'The last day is before the first.', {
      field: 'to',
    });
  }
  const range = {
    from: moment(from).toISOString(),
    to: moment(to).add(1, 'day').toISOString(),
  };
  await download(
    withQuery('/epcis/export', range),
    `epcis-${from}-to-${to}.jsonld`,
  );
}

const revoke = ({ id, name, revokedAt }) =>
  !revokedAt && (
    <Action
      label="Revoke"
      title="Revoke token"
      onSubmit={() => send('DELETE', `/epcis/tokens/${id}`)}
    >
      <p>{name} can no longer read events.</p>
    </Action>
  );

const showToken = ({ token }) => (
  <>
    <p>Copy this token now: it is not shown again.</p>
    <output className="secret">{token}</output>
  </>
);

export default function Epcis() {
  return (
    <>
      <Section
        main
        title="EPCIS"
        about="An EPCIS 2.0 document of the events on these days, in your time zone."
      >
        <div className="card">
          <Form inline submitLabel="Download" onSubmit={downloadDays}>
            <Field
              label="First day"
              name="from"
              type="date"
              defaultValue={dayOf(moment().subtract(30, 'days'))}
            />
            <Field
              label="Last day"
              name="to"
              type="date"
              defaultValue={dayOf(moment())}
            />
          </Form>
        </div>
      </Section>
      <Section
        title="Read-only tokens"
        about="A token lets another system read all your events at /epcis/events."
        actions={
          <Action
            label="Issue token"
            look=""
            submitLabel="Issue"
            onSubmit={values => send('POST', '/epcis/tokens', values)}
            outcome={showToken}
          >
            <Field label="Name" name="name" hint="Who will use it." />
          </Action>
        }
      >
        <Listing
          path="/epcis/tokens"
          columns={COLUMNS}
          actions={revoke}
          empty="No tokens yet. Issue one for each partner or system."
        />
      </Section>
    </>
  );
}
