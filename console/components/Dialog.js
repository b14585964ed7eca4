import { useEffect, useId, useRef } from 'react';

export default function Dialog({ title, onClose, children }) {
  const id = useId();
  const dialog = useRef();
  const edited = useRef(false);
  useEffect(() => dialog.current.showModal(), []);

  // A stray Escape must not throw away what was typed.
  const keepEdits = event => edited.current && event.preventDefault();

  return (
    <dialog
      ref={dialog}
      aria-labelledby={id}
      onInput={() => (edited.current = true)}
      onCancel={keepEdits}
      onClose={onClose}
    >
      <h2 id={id}>{title}</h2>
      <div className="stack">{children(() => dialog.current?.close())}</div>
    </dialog>
  );
}
