import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import { useDraft } from '../../store';
import { formatLevels } from '../../utils/format';
import Question from '../page/Question';
import useAction from '../page/useAction';

/** For a container that no longer holds what the records say. */
export default function DeclareEmpty({ container: { key, contents } }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const [declare, busy] = useAction(() => {
    setAsking(false);
    return useDraft.getState().declareEmpty(key);
  });
  return (
    <>
      <Button
        kind="outline"
        label={t('review.isEmpty')}
        busy={busy}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Question
          title={t('review.emptyTitle')}
          text={
            contents
              ? t('review.emptyText', { contents: formatLevels(t, contents) })
              : t('review.emptyUnknownText')
          }
          confirm={{ label: t('review.emptyYes'), onPress: declare }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
