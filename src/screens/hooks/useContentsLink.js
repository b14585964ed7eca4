import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Gives a container's card the link that opens its tree. */
export default function useContentsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return ({ key, contents }) =>
    contents
      ? {
          label: t('code.showContents'),
          onPress: () => navigation.push('Lookup', { code: key }),
        }
      : undefined;
}
