import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/buttons/Button';
import Facts from '../components/display/Facts';
import Text from '../components/display/Text';
import Notice from '../components/feedback/Notice';
import RadioGroup from '../components/forms/RadioGroup';
import SwitchRow from '../components/forms/SwitchRow';
import Body from '../components/layout/Body';
import Card from '../components/layout/Card';
import { LANGUAGES } from '../i18n';
import { buzz, useEvents, useSession, useSettings, useSync } from '../store';
import { LogOut, ScanBarcode, Send } from '../theme/icons';
import { showError, showToast } from '../utils/toast';
import Page from './page/Page';
import Question from './page/Question';
import useAction from './page/useAction';
import ScanCatcher from './reader/ScanCatcher';

export default function Settings({ navigation }) {
  const { t, i18n } = useTranslation();
  const { deviceId, appVersion, sounds, choose } = useSettings();
  const { user, server, signOut } = useSession();
  const queued = useSync(sync => sync.diagnosticsQueued);
  const pendingCount = useEvents(events => events.pendingCount);
  const [asking, setAsking] = useState(false);

  const [send, sending] = useAction(async () => {
    if ((await useSync.getState().sendDiagnostics()) === 'sent') {
      showToast('success', t('settings.diagnosticsSent'));
    } else {
      showToast('warning', t('settings.diagnosticsQueued'));
    }
  });
  const [leave] = useAction(() => {
    setAsking(false);
    return signOut();
  });

  function setSounds(isOn) {
    choose({ sounds: isOn }).catch(showError);
    buzz('accepted');
  }

  return (
    <Page title={t('settings.title')}>
      <Body>
        <Card title={t('settings.language')}>
          <RadioGroup
            label={t('settings.language')}
            options={LANGUAGES}
            value={i18n.resolvedLanguage}
            onChange={language => choose({ language }).catch(showError)}
          />
        </Card>
        <Card title={t('settings.scanning')}>
          <SwitchRow
            label={t('settings.sounds')}
            value={sounds}
            onChange={setSounds}
          />
          <Button
            kind="outline"
            icon={ScanBarcode}
            label={t('scannerTest.title')}
            onPress={() => navigation.navigate('ScannerTest')}
          />
        </Card>
        <Card title={t('settings.support')}>
          <Facts
            facts={[
              { label: t('settings.operator'), value: user?.name, wide: true },
              { label: t('settings.version'), value: appVersion },
              { label: t('settings.deviceId'), value: deviceId, wide: true },
              { label: t('enrolment.server'), value: server, wide: true },
            ]}
          />
          <Text variant="small" color="textMuted">
            {t('settings.diagnosticsHelp')}
          </Text>
          {queued && !sending && (
            <Notice text={t('settings.diagnosticsWaiting')} />
          )}
          <Button
            icon={Send}
            label={t('settings.sendDiagnostics')}
            busy={sending}
            onPress={send}
          />
        </Card>
        <Button
          kind="danger"
          icon={LogOut}
          label={t('settings.signOut')}
          onPress={() => setAsking(true)}
        />
      </Body>
      {asking && (
        <Question
          title={t('settings.signOutTitle')}
          text={
            pendingCount > 0
              ? t('settings.signOutPending', { count: pendingCount })
              : t('settings.signOutText')
          }
          confirm={{ label: t('settings.signOut'), onPress: leave }}
          onCancel={() => setAsking(false)}
        />
      )}
      <ScanCatcher />
    </Page>
  );
}
