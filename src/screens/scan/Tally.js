import { useDraft } from '../../store';
import Counter from './Counter';

export default function Tally() {
  const count = useDraft(draft => draft.count);
  const limit = useDraft(draft => draft.event?.config.maxUnitsPerEvent);
  const totals = useDraft(draft => draft.totals);
  return <Counter count={count} limit={limit} levels={totals} />;
}
