import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Field from '../../components/forms/Field';
import { User } from '../../theme/icons';
import PasswordField from './PasswordField';

/** The username and password of a form. `field(name)` gives each one's value, error and change handler. */
export default function Credentials({ field, onSubmit }) {
  const { t } = useTranslation();
  const password = useRef(null);
  return (
    <>
      <Field
        label={t('signIn.username')}
        icon={User}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current.focus()}
        {...field('username')}
      />
      <PasswordField
        ref={password}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
        {...field('password')}
      />
    </>
  );
}
