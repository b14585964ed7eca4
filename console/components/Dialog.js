import { useEffect, useEffectEvent, useId, useRef } from 'react';

/** `children` is a function of `close`. Without `onClose`, Escape does nothing. */
export default function Dialog({ title, className, onClose, children }) {
  const id = useId();
  const dialog = useRef();
  const edited = useRef(false);

  // A stray Escape must neither throw away what was typed nor hide a request's outcome.
  function keepOpen(event) {
    const isBusy = dialog.current.querySelector('[aria-busy=true]');
    if (!onClose || edited.current || isBusy) {
      event.preventDefault();
    }
  }
  const onKey = useEffectEvent(
    event => event.key === 'Escape' && keepOpen(event),
  );

  useEffect(() => {
    dialog.current.showModal();
    // Browsers let a page refuse only the first of two cancel events in a row.
    const listener = event => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);

  return (
    <dialog
      ref={dialog}
      className={className}
      aria-labelledby={id}
      onInput={() => (edited.current = true)}
      onCancel={keepOpen}
      onClose={onClose}
    >
      <h2 id={id}>{title}</h2>
      <div className="stack">{children(() => dialog.current?.close())}</div>
    </dialog>
  );
}
