import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDraft } from '../../store';
import { showError } from '../../utils/toast';
import Scanner from '../parts/Scanner';
import Verdicts from './Verdicts';

const onRead = read => useDraft.getState().scan(read).catch(showError);

/** The scanner, which each verdict washes in its colour. */
export default function Reader() {
  const { t } = useTranslation();
  const needsParent = useDraft(draft => draft.finishObstacle === 'no_parent');
  const canType = useDraft(draft => draft.event?.config.manualEntryAllowed);
  const behindDialog = useDraft(draft => draft.prompt !== null);
  return (
    <View>
      <Scanner
        caption={needsParent ? t('scan.aimAtParent') : t('scanner.aim')}
        fallback={canType ? t('scanner.typeInstead') : t('scanner.blocked')}
        behindDialog={behindDialog}
        onRead={onRead}
      />
      <Verdicts />
    </View>
  );
}
