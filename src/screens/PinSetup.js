import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PIN_LENGTH, useSession } from '../store';
import PinForm from './access/PinForm';
import useAction from './page/useAction';
import useAndroidBack from './page/useAndroidBack';

export default function PinSetup() {
  const { t } = useTranslation();
  const { setPin, signOut } = useSession.getState();
  const [first, setFirst] = useState(null);
  const [mismatch, setMismatch] = useState(false);
  const [cancel] = useAction(signOut);
  const [submit, busy] = useAction(async pin => {
    setMismatch(first !== null && pin !== first);
    if (pin === first) {
      await setPin(pin);
    } else {
      setFirst(first === null ? pin : null);
    }
  });
  useAndroidBack(first === null ? cancel : () => setFirst(null));

  return (
    <PinForm
      title={first === null ? t('pin.choose') : t('pin.repeat')}
      text={t('pin.help', PIN_LENGTH)}
      error={mismatch && t('pin.mismatch')}
      length={PIN_LENGTH}
      submitLabel={first === null ? t('common.continue') : t('pin.save')}
      busy={busy}
      onSubmit={submit}
      onCancel={cancel}
    />
  );
}
