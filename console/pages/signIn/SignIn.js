import Mark from '../../../src/assets/mark.svg';
import SignInForm from './SignInForm.js';

export default function SignIn() {
  return (
    <div className="welcome">
      <header>
        <Mark className="mark" aria-hidden />
        <h1>Administration</h1>
      </header>
      <main>
        <SignInForm />
      </main>
    </div>
  );
}
