import { createContext, useEffect, useRef, useState } from 'react';
import Button from './Button.js';
import Failure from './Failure.js';

export const FormError = createContext();

/**
 * Calls `onSubmit(values, formData)` and shows what it throws: beside the field
 * that the error names, or else above the buttons. Typed text stays as it is.
 */
export default function Form({
  onSubmit,
  onCancel,
  submitLabel,
  doneText,
  inline,
  look = 'primary',
  children,
}) {
  const form = useRef();
  const [{ busy, done, error, field }, setState] = useState({});

  useEffect(() => field?.focus(), [field, error]);

  async function submit(event) {
    event.preventDefault();
    const { elements } = form.current;
    const data = new FormData(form.current);
    setState({ busy: true });
    try {
      await onSubmit(Object.fromEntries(data), data);
      setState({ done: true });
    } catch (failure) {
      const named = elements.namedItem(failure.field ?? '');
      setState({ error: failure, field: named?.tagName ? named : undefined });
    }
  }

  return (
    <form
      ref={form}
      className={inline ? 'filters' : 'stack'}
      onSubmit={submit}
      onChange={() => done && setState({})}
    >
      <FormError value={error}>{children}</FormError>
      {error && !field && <Failure error={error} />}
      {done && doneText && (
        <p className="notice success" role="status">
          {doneText}
        </p>
      )}
      <div className="row answers">
        {onCancel && <Button onClick={onCancel}>Cancel</Button>}
        <Button type="submit" look={look} disabled={busy}>
          {submitLabel}
        </Button>
      </div>
    </form>
  );
}
