import ParentBar from '../../components/ParentBar';
import { useDraft } from '../../store';
import { showError } from '../../utils/toast';
import useContentsLink from '../hooks/useContentsLink';

const replace = () => useDraft.getState().replaceParent().catch(showError);

/** The container being packed or unpacked, pinned above the list. */
export default function Parent() {
  const parent = useDraft(draft => draft.parent);
  const contentsLink = useContentsLink();
  return (
    <ParentBar
      parent={parent}
      onOpen={parent && contentsLink(parent)?.onPress}
      onReplace={replace}
    />
  );
}
