import { useTranslation } from 'react-i18next';
import Dialog from '../../components/Dialog';
import { useDraft } from '../../store';
import { showError } from '../../utils/toast';
import ScanCatcher from '../parts/ScanCatcher';
import Unit from '../parts/Unit';

const answer = yes => useDraft.getState().answer(yes).catch(showError);

/** A scan that needs the operator's word. */
export default function Prompt() {
  const { t } = useTranslation();
  const prompt = useDraft(draft => draft.prompt);
  return prompt ? (
    <Dialog
      title={t(`prompt.${prompt.reason}.title`)}
      text={t(`prompt.${prompt.reason}.text`)}
      confirm={{
        label: t(`prompt.${prompt.reason}.yes`),
        onPress: () => answer(true),
      }}
      onCancel={() => answer(false)}
    >
      <Unit code={{ key: prompt.key }} />
      <ScanCatcher
        onRead={read => useDraft.getState().scan(read).catch(showError)}
      />
    </Dialog>
  ) : null;
}
