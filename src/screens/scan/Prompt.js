import { useTranslation } from 'react-i18next';
import { useDraft } from '../../store';
import { showError } from '../../utils/toast';
import Question from '../parts/Question';
import Unit from '../parts/Unit';

const answer = yes => useDraft.getState().answer(yes).catch(showError);

/** A scan that needs the operator's word. */
export default function Prompt() {
  const { t } = useTranslation();
  const prompt = useDraft(draft => draft.prompt);
  return prompt ? (
    <Question
      title={t(`prompt.${prompt.reason}.title`)}
      text={t(`prompt.${prompt.reason}.text`)}
      confirm={{
        label: t(`prompt.${prompt.reason}.yes`),
        onPress: () => answer(true),
      }}
      onCancel={() => answer(false)}
      onRead={read => useDraft.getState().scan(read).catch(showError)}
    >
      <Unit code={{ key: prompt.key }} />
    </Question>
  ) : null;
}
