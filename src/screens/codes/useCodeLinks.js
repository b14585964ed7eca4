import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChevronRight } from '../../theme/icons';

/** A card's links to Code detail, which opens over the screen and leaves it as it is. */
export default function useCodeLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = key => () => navigation.push('CodeDetail', { code: key });
  return {
    toDetail: ({ key }) => ({ icon: ChevronRight, onPress: open(key) }),
    /** Only a code with known contents has this one. */
    toContents: ({ key, contents }) =>
      contents
        ? { accessibilityHint: t('code.showContents'), onPress: open(key) }
        : undefined,
  };
}
