import { createContext, useEffect, useRef, useState } from 'react';
import Button from '../Button.js';
import Failure from '../Failure.js';

export const FormError = createContext();

/**
 * Calls `onSubmit(values, formData)` and shows what it throws: beside the field
 * that the error names, or else above the buttons. Typed text stays as it is.
 * With `onlyEdited`, `values` leaves out the fields that nobody touched here, so
 * that saving does not undo what a colleague has changed meanwhile.
 */
export default function Form({
  onSubmit,
  onCancel,
  submitLabel,
  doneText,
  inline,
  onlyEdited,
  canSubmit = true,
  look = 'primary',
  children,
}) {
  const form = useRef();
  const edited = useRef(new Set());
  const [{ busy, done, error, field }, setState] = useState({});

  useEffect(() => field?.focus(), [field, error]);

  async function submit(event) {
    event.preventDefault();
    const { elements } = form.current;
    const data = new FormData(form.current);
    const entries = [...data].filter(
      ([name]) => !onlyEdited || edited.current.has(name),
    );
    setState({ busy: true });
    try {
      await onSubmit(Object.fromEntries(entries), data);
      setState({ done: true });
    } catch (failure) {
      const named = elements.namedItem(failure.field ?? '');
      setState({ error: failure, field: named?.tagName ? named : undefined });
    }
  }

  function noteEdit({ target }) {
    edited.current.add(target.name);
    if (done) {
      setState({});
    }
  }

  return (
    <form
      ref={form}
      className={inline ? 'filters' : 'stack'}
      onSubmit={submit}
      onChange={noteEdit}
      aria-busy={busy}
    >
      <FormError value={error}>{children}</FormError>
      {error && !field && <Failure error={error} />}
      {done && doneText && (
        <p className="notice success" role="status">
          {doneText}
        </p>
      )}
      <div className="row answers">
        {onCancel && (
          <Button disabled={busy} onClick={onCancel}>
            Cancel
          </Button>
        )}
        <Button type="submit" look={look} disabled={busy || !canSubmit}>
          {submitLabel}
        </Button>
      </div>
    </form>
  );
}
