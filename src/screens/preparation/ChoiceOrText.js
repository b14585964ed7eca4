import { useState } from 'react';
import Dropdown from '../../components/forms/Dropdown';
import Field from '../../components/forms/Field';

const OTHER = 'other';

/** A dropdown whose last entry, `otherLabel`, opens a text field with the props in `field`. */
export default function ChoiceOrText({
  items,
  otherLabel,
  field,
  value,
  error,
  onChange,
  ...dropdown
}) {
  const [typing, setTyping] = useState(false);
  const isOther =
    typing || (Boolean(value) && !items.some(item => item.value === value));

  function choose(chosen) {
    setTyping(chosen === OTHER);
    if (chosen !== OTHER || !isOther) {
      onChange(chosen === OTHER ? '' : chosen);
    }
  }

  return (
    <>
      <Dropdown
        items={[...items, { value: OTHER, label: otherLabel, pinned: true }]}
        value={isOther ? OTHER : value || null}
        error={isOther ? undefined : error}
        onChange={choose}
        {...dropdown}
      />
      {isOther && (
        <Field
          autoFocus={typing}
          value={value ?? ''}
          error={error}
          onFocus={() => setTyping(true)}
          onChangeText={onChange}
          {...field}
        />
      )}
    </>
  );
}
