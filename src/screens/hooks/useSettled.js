import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/** False until the second half of a double tap on the screen before can no longer arrive. */
export default function useSettled() {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}
