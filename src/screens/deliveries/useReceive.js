import { useNavigation } from '@react-navigation/native';
import { receiptOf } from '../../../core/deliveries.js';
import { useDraft, useEvents } from '../../store';
import { showDraft } from '../events/useOpenEvent';
import useAction from '../page/useAction';

/**
 * Opens a delivery's receipt at Scan: this phone's draft of it, or else a new
 * one. `read` is the label that named the delivery, and becomes a scan of it.
 */
export default function useReceive() {
  const navigation = useNavigation();
  return useAction(async (delivery, read) => {
    const { begin, open, scan } = useDraft.getState();
    const draft = useEvents
      .getState()
      .drafts.find(({ deliveryId }) => deliveryId === delivery.id);
    await (draft ? open(draft.id) : begin('receipt', receiptOf(delivery)));
    showDraft(navigation);
    if (read) {
      await scan(read);
    }
  });
}
