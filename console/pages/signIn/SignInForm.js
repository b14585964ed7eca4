import { useState } from 'react';
import { signIn } from '../../api.js';
import Field from '../../components/forms/Field.js';
import Form from '../../components/forms/Form.js';

export default function SignInForm() {
  const [needsCompany, setNeedsCompany] = useState(false);

  async function submit(credentials) {
    try {
      await signIn(credentials);
    } catch (error) {
      setNeedsCompany(needsCompany || error.code === 'company_required');
      throw error;
    }
  }

  return (
    <Form submitLabel="Sign in" onSubmit={submit}>
      <Field
        label="Username"
        name="username"
        autoComplete="username"
        autoCapitalize="none"
        autoFocus
      />
      <Field
        label="Password"
        name="password"
        type="password"
        autoComplete="current-password"
      />
      {needsCompany && (
        <Field
          label="Company"
          name="company"
          autoComplete="organization"
          autoFocus
          hint="Its exact name, capitals included."
        />
      )}
    </Form>
  );
}
