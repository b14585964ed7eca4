import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Asks `load` while the screen shows, and again when it or `revision` changes.
 * `data` is undefined until the first answer, and the last answer after that.
 */
export default function useQuery(load, revision) {
  const focused = useIsFocused();
  const [result, setResult] = useState({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let current = focused;
    if (focused) {
      load().then(
        data => current && setResult({ data }),
        error => current && setResult({ error }),
      );
    }
    return () => {
      current = false;
    };
  }, [load, revision, attempt, focused]);

  function retry() {
    setResult({});
    setAttempt(attempt + 1);
  }

  return { ...result, retry };
}
