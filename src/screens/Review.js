import { useTranslation } from 'react-i18next';
import Awaiting from '../components/feedback/Awaiting';
import { useDraft } from '../store';
import useRoom from '../theme/useRoom';
import Page from './page/Page';
import useQuery from './page/useQuery';
import ScanCatcher from './reader/ScanCatcher';
import ReviewFooter from './review/ReviewFooter';
import ReviewList from './review/ReviewList';

export default function Review() {
  const { t } = useTranslation();
  const event = useDraft(draft => draft.event);
  const query = useQuery(
    useDraft.getState().review,
    useDraft(draft => draft.rows),
  );
  const { short } = useRoom();
  const review = query.data;
  return (
    <Page compact={short} title={t('review.title')}>
      {event && review ? (
        <>
          <ReviewList event={event} review={review} />
          <ReviewFooter event={event} review={review} />
        </>
      ) : (
        <Awaiting queries={[query]} />
      )}
      <ScanCatcher />
    </Page>
  );
}
