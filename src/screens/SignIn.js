import { useTranslation } from 'react-i18next';
import Button from '../components/buttons/Button';
import Notice from '../components/feedback/Notice';
import { useSession } from '../store';
import { joinParts } from '../utils/format';
import AuthLayout from './access/AuthLayout';
import Credentials from './access/Credentials';
import SessionNotice from './access/SessionNotice';
import useRequiredFields from './access/useRequiredFields';
import useAction from './page/useAction';
import useAndroidBack from './page/useAndroidBack';

export default function SignIn() {
  const { t } = useTranslation();
  const {
    server,
    location,
    hasPin,
    readServer,
    signIn,
    showPin,
    showEnrolment,
  } = useSession();
  const form = useRequiredFields({ username: '', password: '' });
  const [submit, busy, problem] = useAction(
    () => form.check() && signIn(form.values),
    { inline: true },
  );
  useAndroidBack(hasPin && showPin);

  return (
    <AuthLayout
      revealEnd={Boolean(problem)}
      title={t('signIn.title')}
      text={joinParts(location?.name, readServer(server).host)}
    >
      <SessionNotice />
      <Credentials field={form.field} onSubmit={submit} />
      {problem && (
        <Notice tone="danger" title={problem.title} text={problem.text} />
      )}
      <Button label={t('signIn.title')} busy={busy} onPress={submit} />
      {hasPin && (
        <Button
          kind="outline"
          label={t('signIn.backToPin')}
          onPress={showPin}
        />
      )}
      <Button
        kind="link"
        label={t('signIn.newInvitation')}
        onPress={showEnrolment}
      />
    </AuthLayout>
  );
}
