import { useTranslation } from 'react-i18next';
import Text from '../../components/display/Text';
import { useDraft } from '../../store';
import { showError } from '../../utils/toast';
import NewsStrip from './NewsStrip';
import useListChanges from './useListChanges';

const accept = () => useDraft.getState().acceptListChanges().catch(showError);

/** What the draft has followed in its picking list, until the operator has read it. */
export default function ListChanges({ onOpen }) {
  const { t } = useTranslation();
  const texts = useListChanges();
  return texts.length > 0 ? (
    <NewsStrip
      tone="warning"
      title={t('listChange.title')}
      text={texts.join(' ')}
      confirm={{ label: t('listChange.accept'), onPress: accept }}
      onOpen={onOpen}
    >
      {texts.map(text => (
        <Text key={text}>{text}</Text>
      ))}
    </NewsStrip>
  ) : null;
}
