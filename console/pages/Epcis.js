import moment from 'moment';
import { dayOf } from '../../core/docNumber.js';
import { failure } from '../../core/failure.js';
import { download, send, withQuery } from '../api.js';
import Access from '../components/Access.js';
import Action from '../components/forms/Action.js';
import Choice from '../components/forms/Choice.js';
import Field from '../components/forms/Field.js';
import Form from '../components/forms/Form.js';
import Listing from '../components/Listing.js';
import Section from '../components/Section.js';
import Time from '../components/Time.js';
import { useList } from '../queries.js';

const COLUMNS = {
  Name: token => <strong>{token.name}</strong>,
  For: token =>
    token.wholeCompany
      ? 'The whole company'
      : (token.partnerName ?? 'No scope'),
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
      <p>{name} can no longer read events or announce deliveries.</p>
    </Action>
  );

const showToken = ({ token }) => (
  <>
    <p>Copy this token now: it is not shown again.</p>
    <output className="secret">{token}</output>
  </>
);

const WHOLE_COMPANY = 'company';

// Nothing is chosen at first, so the whole company is never given by default.
const scopeOptions = partners => [
  ['', 'Choose…'],
  ...partners.map(({ id, name, gln }) => [id, `${name} (${gln})`]),
  [WHOLE_COMPANY, 'The whole company: your own systems only'],
];

const issue = ({ name, partnerId }) =>
  send('POST', '/epcis/tokens', {
    name,
    ...(partnerId === WHOLE_COMPANY ? { wholeCompany: true } : { partnerId }),
  });

const hasScope = token => token.wholeCompany || token.partnerId !== null;

function Tokens() {
  const tokens = useList('/epcis/tokens');
  return (
    <Section
      title="Tokens"
      about="A partner's token reads only what you shipped to that partner, and announces only its own deliveries. A token for the whole company reads every event."
      actions={
        <Action
          label="Issue token"
          look=""
          submitLabel="Issue"
          onSubmit={issue}
          outcome={showToken}
        >
          <Field label="Name" name="name" hint="Who will use it." />
          <Choice
            label="For"
            name="partnerId"
            path="/partners"
            optionsOf={scopeOptions}
          />
        </Action>
      }
    >
      {!tokens.every(hasScope) && (
        <p className="notice warning">
          Tokens with no scope were revoked by an upgrade, because each could
          read every customer's shipments. To replace one, add its holder under
          Partners, then choose Issue token.
        </p>
      )}
      <Listing
        path="/epcis/tokens"
        columns={COLUMNS}
        actions={revoke}
        empty="No tokens yet. Issue one for each partner or system."
      />
    </Section>
  );
}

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
      <Tokens />
    </>
  );
}
