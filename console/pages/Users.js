import { send } from '../api.js';
import Access from '../components/Access.js';
import Action from '../components/forms/Action.js';
import Field from '../components/forms/Field.js';
import Listing from '../components/Listing.js';
import Section from '../components/Section.js';

const ROLES = { operator: 'Operator', admin: 'Administrator' };

// Shown as typed: a slip in a hidden one could lock out the last administrator.
const passwordField = (
  <Field
    label="Password"
    name="password"
    autoCapitalize="none"
    spellCheck={false}
    hint="At least 8 characters. Note it down: it is not shown again."
  />
);

const COLUMNS = {
  Name: user => <strong>{user.name}</strong>,
  Username: user => user.username,
  Role: user => ROLES[user.role],
  Status: user => <Access ended={user.disabled && 'Disabled'} />,
};

function actions({ id, name, disabled }) {
  const label = disabled ? 'Enable' : 'Disable';
  return (
    <>
      <Action
        label="Rename"
        title="Rename user"
        submitLabel="Save"
        onSubmit={values => send('PATCH', `/users/${id}`, values)}
      >
        <Field label="Name" name="name" defaultValue={name} />
      </Action>
      <Action
        label="Reset password"
        onSubmit={values => send('PUT', `/users/${id}/password`, values)}
      >
        <p>{name} is signed out everywhere and needs the new password.</p>
        {passwordField}
      </Action>
      <Action
        label={label}
        title={`${label} user`}
        onSubmit={() => send('PATCH', `/users/${id}`, { disabled: !disabled })}
      >
        <p>
          {disabled
            ? `${name} can sign in again.`
            : `${name} is signed out at once. Their events are kept.`}
        </p>
      </Action>
    </>
  );
}

export default function Users() {
  return (
    <Section
      main
      title="Users"
      about="Operators sign in on phones, and administrators here."
      actions={
        <Action
          label="Add user"
          look="primary"
          submitLabel="Save"
          onSubmit={values => send('POST', '/users', values)}
        >
          <Field label="Name" name="name" />
          <Field label="Username" name="username" autoCapitalize="none" />
          <Field label="Role" name="role" options={Object.entries(ROLES)} />
          {passwordField}
        </Action>
      }
    >
      <Listing path="/users" columns={COLUMNS} actions={actions} />
    </Section>
  );
}
