import { useTranslation } from 'react-i18next';
import Loading from '../../components/feedback/Loading';
import Footer from '../../components/layout/Footer';
import { useDraft } from '../../store';
import ScanCatcher from '../reader/ScanCatcher';

/** The wait for the pull before an event, which the operator may cut short. */
export default function Pulling() {
  const { t } = useTranslation();
  return (
    <>
      <Loading label={t('scan.pulling')} />
      <Footer
        left={{
          label: t('scan.skipPull'),
          onPress: useDraft.getState().skipPull,
        }}
      />
      <ScanCatcher refusal={t('scanner.notYet')} />
    </>
  );
}
