import { useMemo } from 'react';
import { useDeliveries, useDraft } from '../../store';
import useQuery from '../page/useQuery';

/** A query for how the open receipt compares with its delivery, which follows scans and stock. */
export default function useComparison() {
  const rows = useDraft(draft => draft.event?.deliveryId && draft.rows);
  const revision = useDeliveries(deliveries => deliveries.revision);
  return useQuery(
    useDeliveries.getState().compare,
    useMemo(() => ({ rows, revision }), [rows, revision]),
  );
}
