import { use, useId } from 'react';
import { FormError } from './Form.js';

/** A labelled input, or a select when given `options` as `[value, text]` pairs. */
export default function Field({
  label,
  hint,
  options,
  optional,
  as,
  ...control
}) {
  const id = useId();
  const error = use(FormError);
  const problem = error?.field && error.field === control.name && error.message;
  const Control = as ?? (options ? 'select' : 'input');
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Control
        id={id}
        required={!optional}
        autoComplete="off"
        aria-invalid={Boolean(problem)}
        aria-describedby={`${id}-note`}
        {...control}
      >
        {options?.map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </Control>
      {problem ? (
        <small id={`${id}-note`} className="problem" role="alert">
          {problem}
        </small>
      ) : (
        hint && <small id={`${id}-note`}>{hint}</small>
      )}
    </div>
  );
}
