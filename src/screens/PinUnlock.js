import { useTranslation } from 'react-i18next';
import { PIN_ATTEMPTS, PIN_LENGTH, useSession } from '../store';
import PinForm from './access/PinForm';
import useAction from './page/useAction';

export default function PinUnlock() {
  const { t } = useTranslation();
  const { user, pinAttemptsLeft, unlock, showSignIn } = useSession();
  const [submit, busy] = useAction(unlock);
  return (
    <PinForm
      title={t('pin.enter')}
      text={user?.name}
      error={
        pinAttemptsLeft < PIN_ATTEMPTS &&
        t('pin.wrong', { count: pinAttemptsLeft })
      }
      length={PIN_LENGTH}
      submitLabel={t('pin.unlock')}
      busy={busy}
      onSubmit={submit}
      onCancel={showSignIn}
    />
  );
}
