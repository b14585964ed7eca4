import { useDraft } from '../../store';
import { showError } from '../../utils/toast';
import useCodeLinks from '../codes/useCodeLinks';
import ParentBar from './ParentBar';

const replace = () => useDraft.getState().replaceParent().catch(showError);

/** The container being packed or unpacked, pinned above the list. */
export default function Parent() {
  const parent = useDraft(draft => draft.parent);
  const { toContents } = useCodeLinks();
  return (
    <ParentBar
      parent={parent}
      link={parent && toContents(parent)}
      onReplace={replace}
    />
  );
}
