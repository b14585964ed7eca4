import { useTranslation } from 'react-i18next';
import EmptyBody from '../components/EmptyBody';
import Frame from '../components/Frame';
import Loading from '../components/Loading';
import { useSession } from '../store';
import { CircleX } from '../theme/icons';
import { errorMessage } from '../utils/errorMessage';
import useAction from './hooks/useAction';

/** Shown while storage opens, and if it will not. */
export default function Startup() {
  const { t } = useTranslation();
  const notice = useSession(session => session.notice);
  const [start, busy] = useAction(useSession.getState().start);
  return (
    <Frame>
      {notice ? (
        <EmptyBody
          icon={CircleX}
          tone="danger"
          action={{ label: t('common.tryAgain'), busy, onPress: start }}
          {...errorMessage(t, { code: notice })}
        />
      ) : (
        <Loading />
      )}
    </Frame>
  );
}
