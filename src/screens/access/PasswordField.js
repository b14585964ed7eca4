import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Field from '../../components/forms/Field';
import { Eye, EyeOff, Lock } from '../../theme/icons';

export default function PasswordField(props) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <Field
      label={t('signIn.password')}
      icon={Lock}
      secureTextEntry={!shown}
      autoComplete="current-password"
      action={{
        icon: shown ? EyeOff : Eye,
        label: shown ? t('signIn.hidePassword') : t('signIn.showPassword'),
        onPress: () => setShown(!shown),
      }}
      {...props}
    />
  );
}
