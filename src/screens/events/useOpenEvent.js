import { CommonActions, useNavigation } from '@react-navigation/native';
import { useDraft } from '../../store';
import useAction from '../page/useAction';

/** Goes to the open draft: at Scan, unless its form is unfinished. */
export function showDraft(navigation) {
  const isPrepared = Object.keys(useDraft.getState().problems).length === 0;
  const added = isPrepared ? ['Preparation', 'Scan'] : ['Preparation'];
  navigation.dispatch(state => {
    const routes = [...state.routes, ...added.map(name => ({ name }))];
    return CommonActions.reset({ routes, index: routes.length - 1 });
  });
}

/** Resumes a draft or edits a failed event. */
export default function useOpenEvent() {
  const navigation = useNavigation();
  return useAction(async id => {
    await useDraft.getState().open(id);
    showDraft(navigation);
  });
}
