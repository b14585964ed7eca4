import { useEffect } from 'react';
import { watchForeground } from './foreground';

/** A browser drops the lock when the page is hidden, and may refuse it to save power. */
export default function KeepAwake() {
  useEffect(() => {
    const request = () => navigator.wakeLock.request().catch(() => {});
    let lock = request();
    const release = () => lock.then(held => held?.release());
    const stopWatching = watchForeground(isActive => {
      if (isActive) {
        release();
        lock = request();
      }
    });
    return () => {
      stopWatching();
      release();
    };
  }, []);
  return null;
}
