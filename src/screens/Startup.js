import { useTranslation } from 'react-i18next';
import EmptyBody from '../components/feedback/EmptyBody';
import Loading from '../components/feedback/Loading';
import Frame from '../components/layout/Frame';
import { setDamagedAside, useSession } from '../store';
import { CircleX } from '../theme/icons';
import { errorMessage } from '../utils/errorMessage';
import useAction from './page/useAction';

/** Shown while storage opens, and if it will not. */
export default function Startup() {
  const { t } = useTranslation();
  const notice = useSession(session => session.notice);
  const isDamaged = notice === 'database_damaged';
  const [start, busy] = useAction(async () => {
    if (isDamaged) {
      await setDamagedAside();
    }
    await useSession.getState().start();
  });
  const label = isDamaged ? t('startup.afresh') : t('common.tryAgain');
  return (
    <Frame>
      {notice ? (
        <EmptyBody
          icon={CircleX}
          tone="danger"
          action={{ label, busy, onPress: start }}
          {...errorMessage(t, { code: notice })}
          {...(isDamaged && { text: t('startup.afreshHelp') })}
        />
      ) : (
        <Loading />
      )}
    </Frame>
  );
}
