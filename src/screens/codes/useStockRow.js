import { useCallback } from 'react';
import { useStock } from '../../store';
import useQuery from '../page/useQuery';

/** A query for a code as stock knows it now, with its `contents` and the rows `above` it. */
export default function useStockRow(key) {
  return useQuery(
    useCallback(() => useStock.getState().lookUp(key), [key]),
    useStock(stock => stock.revision),
  );
}
