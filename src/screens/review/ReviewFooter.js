import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import Text from '../../components/display/Text';
import Footer from '../../components/layout/Footer';
import { useDraft } from '../../store';
import { showToast } from '../../utils/toast';
import useAction from '../page/useAction';
import PickQuestion from './PickQuestion';

export default function ReviewFooter({ event, review }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const picking = useDraft(draft => draft.picking);
  const obstacle = useDraft(draft => draft.finishObstacle);
  // `{ continues }` while a short or over pick waits for the operator's answer.
  const [question, setQuestion] = useState(null);

  const [save, busy] = useAction(async ({ continues, fields }) => {
    setQuestion(null);
    const { confirm, confirmAndContinue } = useDraft.getState();
    const saved = await (continues
      ? confirmAndContinue(fields)
      : confirm(fields));
    if (saved) {
      showToast('success', t('review.saved'), { text: saved.docNumber });
      navigation.popTo(continues ? 'Scan' : 'Home');
    }
  });
  const ask = picking && !picking.exact ? setQuestion : save;
  const disabled = obstacle !== null || review.problems.length > 0;

  return (
    <Footer
      left={{
        label: t('common.back'),
        disabled: busy,
        onPress: navigation.goBack,
      }}
      right={{
        label: event.eventTime ? t('event.retry') : t('review.confirm'),
        disabled,
        busy,
        onPress: () => ask({ continues: false }),
      }}
    >
      {obstacle && (
        <Text variant="label" color="textMuted">
          {t(`error.${obstacle}`)}
        </Text>
      )}
      {review.offersNext && (
        <Button
          kind="outline"
          label={review.report ? t('review.countNext') : t('review.packNext')}
          disabled={disabled || busy}
          onPress={() => ask({ continues: true })}
        />
      )}
      {question && (
        <PickQuestion
          event={event}
          picking={picking}
          onConfirm={fields => save({ ...question, fields })}
          onCancel={() => setQuestion(null)}
        />
      )}
    </Footer>
  );
}
