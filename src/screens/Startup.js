import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState';
import Frame from '../components/Frame';
import { CircleX } from '../components/icons';
import Loading from '../components/Loading';
import { useSession } from '../store';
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
        <EmptyState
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
