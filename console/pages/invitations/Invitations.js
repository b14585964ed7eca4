import { Link, useNavigate } from 'react-router';
import { send } from '../../api.js';
import Chip from '../../components/Chip.js';
import Action from '../../components/forms/Action.js';
import Choice from '../../components/forms/Choice.js';
import Field from '../../components/forms/Field.js';
import Listing from '../../components/Listing.js';
import Section from '../../components/Section.js';
import Time from '../../components/Time.js';
import { capitalised, placeOptions } from '../../words.js';

const TONES = {
  open: 'success',
  used: 'info',
  expired: 'warning',
  revoked: 'danger',
  unusable: 'danger',
};

const COLUMNS = {
  Operator: invitation => <strong>{invitation.userName}</strong>,
  Location: invitation => invitation.locationName,
  Expires: invitation => <Time value={invitation.expiresAt} />,
  Status: ({ status }) => (
    <Chip tone={TONES[status]}>
      {capitalised(status)}
      {status === 'unusable' && ': user disabled'}
    </Chip>
  ),
};

const operatorOptions = users =>
  users
    .filter(user => user.role === 'operator' && !user.disabled)
    .map(user => [user.id, `${user.name} (${user.username})`]);

const actions = ({ id, status, userName }) =>
  status === 'open' && (
    <>
      <Link className="button quiet" to={`/invitations/${id}`}>
        Show code
      </Link>
      <Action
        label="Revoke"
        title="Revoke invitation"
        onSubmit={() => send('DELETE', `/invitations/${id}`)}
      >
        <p>{userName} can no longer enrol a phone with this code.</p>
      </Action>
    </>
  );

export default function Invitations() {
  const navigate = useNavigate();

  async function invite({ days, ...values }) {
    const { id } = await send('POST', '/invitations', {
      ...values,
      days: Number(days),
    });
    navigate(`/invitations/${id}`);
  }

  return (
    <Section
      main
      title="Invitations"
      about="An invitation enrols one phone at one location, once."
      actions={
        <Action
          label="Invite"
          look="primary"
          title="New invitation"
          submitLabel="Create"
          onSubmit={invite}
        >
          <Choice
            label="Operator"
            name="userId"
            path="/users"
            optionsOf={operatorOptions}
            empty="Add an operator under Users first."
          />
          <Choice
            label="Location"
            name="locationId"
            path="/locations"
            optionsOf={placeOptions}
            empty="Add one under Locations first."
          />
          <Field
            label="Valid for (days)"
            name="days"
            type="number"
            min={1}
            max={90}
            defaultValue={7}
          />
        </Action>
      }
    >
      <Listing
        path="/invitations"
        columns={COLUMNS}
        actions={actions}
        empty="No invitations yet. Invite an operator to put a phone to work."
      />
    </Section>
  );
}
