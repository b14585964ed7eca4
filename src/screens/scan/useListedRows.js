import { useEffect, useState } from 'react';
import { useDraft } from '../../store';

// Less than it takes to see a new row and reach for its bin.
const CATCH_UP_MS = 200;

const hasOnlyGrown = (rows, last) =>
  last.length > 0 && rows[rows.length - last.length] === last[0];

/** The draft's rows. New scans come a moment late, and quick ones together. */
export default function useListedRows() {
  const [listed, setListed] = useState(() => useDraft.getState().rows);
  useEffect(() => {
    let timer;
    function catchUp() {
      timer = clearTimeout(timer);
      setListed(useDraft.getState().rows);
    }
    catchUp();
    const unsubscribe = useDraft.subscribe(({ rows }, last) => {
      if (rows.length > last.rows.length && hasOnlyGrown(rows, last.rows)) {
        timer ??= setTimeout(catchUp, CATCH_UP_MS);
      } else if (rows !== last.rows) {
        catchUp();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, []);
  return listed;
}
