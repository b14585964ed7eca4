import { useEffect } from 'react';

const REFOCUS_MS = 200;

/** Someone who moves about with Tab keeps the focus too, until a scan begins. */
export default function useKeptFocus(field) {
  useEffect(() => {
    let isTabbing = false;

    function refocus() {
      const dialog = document.querySelector('[aria-modal=true]');
      const isCovered = dialog && !dialog.contains(field.current);
      const isTyping = document.activeElement.matches('input:read-write');
      if (!isTabbing && !isCovered && !isTyping) {
        field.current?.focus({ preventScroll: true });
      }
    }

    function followKey({ key }) {
      if (key === 'Tab') {
        isTabbing = true;
      } else if (/^\S$/.test(key)) {
        isTabbing = false;
        refocus();
      }
    }

    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    document.addEventListener('keydown', followKey, options);
    document.addEventListener('pointerup', () => (isTabbing = false), options);
    const timer = setInterval(refocus, REFOCUS_MS);
    return () => {
      listening.abort();
      clearInterval(timer);
    };
  }, [field]);
}
