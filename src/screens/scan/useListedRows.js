import { useEffect, useState } from 'react';
import { useDraft } from '../../store';

// Less than it takes to see a new row and reach for its bin.
const CATCH_UP_MS = 200;

const hasOneMoreOnTop = (rows, last) =>
  last.length > 0 && rows.length === last.length + 1 && rows[1] === last[0];

/** The draft's rows. The newest may come a moment late, while `ArrivingRow` shows it. */
export default function useListedRows() {
  const [listed, setListed] = useState(() => useDraft.getState().rows);
  useEffect(() => {
    let timer;
    function catchUp() {
      timer = clearTimeout(timer);
      setListed(useDraft.getState().rows);
    }
    catchUp();
    const unsubscribe = useDraft.subscribe(({ rows, event }, last) => {
      // A rejected event's notice comes before its rows, so none may arrive above the list.
      if (!timer && !event?.error && hasOneMoreOnTop(rows, last.rows)) {
        timer = setTimeout(catchUp, CATCH_UP_MS);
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
