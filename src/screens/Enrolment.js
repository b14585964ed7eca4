import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createSight, readInvitation } from '../../core/index.js';
import Button from '../components/buttons/Button';
import Text from '../components/display/Text';
import Notice from '../components/feedback/Notice';
import Field from '../components/forms/Field';
import { useSession } from '../store';
import { QrCode, Server, Ticket, X } from '../theme/icons';
import { showToast } from '../utils/toast';
import AuthLayout from './access/AuthLayout';
import Credentials from './access/Credentials';
import SessionNotice from './access/SessionNotice';
import useRequiredFields from './access/useRequiredFields';
import useAction from './page/useAction';
import useAndroidBack from './page/useAndroidBack';
import CameraPanel from './reader/CameraPanel';

export default function Enrolment() {
  const { t } = useTranslation();
  const { server, enrol, readServer, showSignIn } = useSession.getState();
  const isEnrolled = useSession(session => session.device !== null);
  const form = useRequiredFields({
    invitationCode: '',
    username: '',
    password: '',
    server,
  });
  const [scanning, setScanning] = useState(false);
  const [isPresented] = useState(createSight);
  const { host } = readServer(form.values.server);

  function fillFromInvitation(text) {
    const invitation = readInvitation(text);
    if (invitation) {
      form.fill(invitation);
      setScanning(false);
    }
    return Boolean(invitation);
  }

  function onRead({ text }) {
    if (!fillFromInvitation(text) && isPresented(text, Date.now())) {
      showToast('danger', t('enrolment.notInvitation'));
    }
  }

  const [submit, busy, problem] = useAction(
    async () => {
      // A pasted QR text changes the server, which must be seen before a password goes there.
      if (!fillFromInvitation(form.values.invitationCode) && form.check()) {
        await enrol(form.values);
      }
    },
    { inline: true },
  );

  function startScanning() {
    Keyboard.dismiss();
    setScanning(true);
  }
  const stopScanning = () => setScanning(false);
  useAndroidBack(scanning ? stopScanning : isEnrolled && showSignIn);

  return (
    <AuthLayout
      title={t('enrolment.title')}
      text={t('enrolment.help')}
      revealEnd={Boolean(problem) && !scanning}
    >
      <SessionNotice />
      {scanning && (
        <CameraPanel
          caption={t('enrolment.aim')}
          fallback={t('enrolment.typeInstead')}
          onRead={onRead}
        />
      )}
      <Field
        label={t('enrolment.code')}
        icon={Ticket}
        action={
          scanning
            ? { icon: X, label: t('scanner.close'), onPress: stopScanning }
            : {
                icon: QrCode,
                label: t('enrolment.scan'),
                onPress: startScanning,
              }
        }
        onBlur={() => fillFromInvitation(form.values.invitationCode)}
        {...form.field('invitationCode')}
      />
      <Credentials field={form.field} onSubmit={submit} />
      <Field
        label={t('enrolment.server')}
        icon={Server}
        inputMode="url"
        onSubmitEditing={submit}
        {...form.field('server')}
      />
      {host && (
        <Text variant="small" color="textMuted">
          {t('signIn.sentTo', { host })}
        </Text>
      )}
      {problem && (
        <Notice tone="danger" title={problem.title} text={problem.text} />
      )}
      <Button label={t('enrolment.submit')} busy={busy} onPress={submit} />
      {isEnrolled && (
        <Button
          kind="link"
          label={t('enrolment.backToSignIn')}
          onPress={showSignIn}
        />
      )}
    </AuthLayout>
  );
}
