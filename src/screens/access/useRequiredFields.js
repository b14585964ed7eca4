import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** A form whose fields must all be filled in. `check()` says if they are, and marks those that are not. */
export default function useRequiredFields(initial) {
  const { t } = useTranslation();
  const [values, setValues] = useState(initial);
  const [checked, setChecked] = useState(false);
  const fill = changes => setValues(last => ({ ...last, ...changes }));
  return {
    values,
    fill,
    field: name => ({
      value: values[name],
      error:
        checked && !values[name].trim() ? t('problem.required') : undefined,
      onChangeText: text => fill({ [name]: text }),
    }),
    check() {
      setChecked(true);
      return Object.values(values).every(value => value.trim());
    },
  };
}
