import { useState } from 'react';
import Mark from '../../src/assets/mark.svg';
import { signIn } from '../api.js';
import Field from '../components/Field.js';
import Form from '../components/Form.js';

export default function SignIn() {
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
    <div className="welcome">
      <header>
        <Mark className="mark" aria-hidden />
        <h1>Administration</h1>
      </header>
      <main>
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
      </main>
    </div>
  );
}
