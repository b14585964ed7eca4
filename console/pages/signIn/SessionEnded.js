import Dialog from '../../components/Dialog.js';
import { useSession } from '../../session.js';
import SignInForm from './SignInForm.js';

/** Covers the page, which stays as it is, until the administrator signs in again. */
export default function SessionEnded() {
  return (
    useSession(session => session.hasEnded) && (
      <Dialog title="Your session has ended" className="covering">
        {() => (
          <>
            <p>Sign in again to carry on. What you have typed is kept.</p>
            <SignInForm />
          </>
        )}
      </Dialog>
    )
  );
}
