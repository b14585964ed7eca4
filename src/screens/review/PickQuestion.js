import { useTranslation } from 'react-i18next';
import { useReference } from '../../store';
import Question from '../page/Question';

/**
 * Asks before a pick that is not exact is confirmed. For a short one of an issued
 * list it also asks what becomes of the rest. `onConfirm` takes the event's fields.
 */
export default function PickQuestion({ event, picking, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const isIssued = useReference(({ pickLists }) =>
    pickLists.some(({ id }) => id === event.pickListId),
  );
  const hasRest = isIssued && picking.short;
  return (
    <Question
      tone="warning"
      title={picking.short ? t('review.shortTitle') : t('review.overTitle')}
      text={[
        picking.short && t('review.short'),
        picking.over && t('review.over'),
        hasRest && t('remainder.question'),
      ]
        .filter(Boolean)
        .join('\n')}
      confirm={{
        label: hasRest ? t('remainder.follows') : t('review.confirmAnyway'),
        onPress: () => onConfirm({ closesList: false }),
      }}
      other={
        hasRest && {
          label: t('remainder.close'),
          onPress: () => onConfirm({ closesList: true }),
        }
      }
      onCancel={onCancel}
    />
  );
}
