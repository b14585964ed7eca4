import { useNavigation } from '@react-navigation/native';
import { useDraft } from '../../store';
import useAction from '../page/useAction';

/** Makes a draft of an operation and opens its Preparation. */
export default function useBeginEvent() {
  const navigation = useNavigation();
  return useAction(async op => {
    await useDraft.getState().begin(op);
    navigation.navigate('Preparation');
  });
}
