import { useTranslation } from 'react-i18next';
import { useDraft } from '../../store';
import { showError } from '../../utils/toast';
import Unit from '../codes/Unit';
import Question from '../page/Question';
import LabelQuestion from './LabelQuestion';
import { onRead } from './onRead';
import SerialQuestion from './SerialQuestion';

const answer = choice => useDraft.getState().answer(choice).catch(showError);

const SHARED = { onCancel: () => answer(undefined), onRead };

/** A scan that needs the operator's word. */
export default function Prompt() {
  const { t } = useTranslation();
  const prompt = useDraft(draft => draft.prompt);
  const parent = useDraft(draft => draft.parent);
  if (!prompt) {
    return null;
  }

  const { reason, scan, key, keys, containerKey } = prompt;
  if (reason === 'separator') {
    const readings = scan.reading.doubt;
    return <SerialQuestion readings={readings} onAnswer={answer} {...SHARED} />;
  }
  if (reason === 'label') {
    return (
      <LabelQuestion
        reading={scan.reading}
        keys={keys}
        onAnswer={answer}
        {...SHARED}
      />
    );
  }
  const isAboutContents = reason === 'contents';
  return (
    <Question
      title={t(`prompt.${reason}.title`)}
      text={t(`prompt.${reason}.text`)}
      confirm={{
        label: t(`prompt.${reason}.yes`),
        onPress: () => answer(true),
      }}
      other={
        isAboutContents && {
          label: t('prompt.contents.no'),
          onPress: () => answer(false),
        }
      }
      {...SHARED}
    >
      <Unit code={isAboutContents ? parent : { key: containerKey ?? key }} />
    </Question>
  );
}
