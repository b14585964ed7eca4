import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Text from '../../components/display/Text';
import Footer from '../../components/layout/Footer';
import { useDraft } from '../../store';
import ManualEntry from '../reader/ManualEntry';
import { onRead } from './onRead';

async function scanTyped(text) {
  const verdict = await onRead({ text, source: 'typed' });
  // Only text that could not be read as a unit is worth correcting.
  return (
    Boolean(verdict) && (verdict.outcome !== 'refuse' || Boolean(verdict.key))
  );
}

export default function ScanFooter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const obstacle = useDraft(draft => draft.finishObstacle);
  const hasDraftToKeep = useDraft(
    draft => draft.count > 0 && !draft.event?.eventTime,
  );
  const canType = useDraft(draft => draft.event?.config.manualEntryAllowed);
  return (
    <Footer
      left={{
        label: hasDraftToKeep ? t('scan.saveDraft') : t('common.close'),
        onPress: () => navigation.popToTop(),
      }}
      right={{
        label: t('scan.finish'),
        disabled: obstacle !== null,
        onPress: () => navigation.navigate('Review'),
      }}
    >
      {obstacle === 'pick_incomplete' && (
        <Text variant="label" color="textMuted">
          {t('error.pick_incomplete')}
        </Text>
      )}
      {canType && (
        <ManualEntry
          submitLabel={t('scan.add')}
          onSubmit={scanTyped}
          onRead={onRead}
        />
      )}
    </Footer>
  );
}
