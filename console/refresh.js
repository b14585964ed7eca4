import { useEffect } from 'react';
import { useSession } from './session.js';

// SWR's own `mutate` of every key passes over paged queries.
const shown = new Set();

/** Reads again whatever is on the page. */
export const refresh = () => Promise.allSettled([...shown].map(read => read()));

/** Makes an SWR query follow `refresh` while its component is on the page. */
export function useRefreshed(query) {
  const { mutate } = query;
  useEffect(() => {
    const read = () => mutate();
    shown.add(read);
    return () => shown.delete(read);
  }, [mutate]);
  return query;
}

useSession.subscribe(({ hasEnded }) => hasEnded || refresh());
