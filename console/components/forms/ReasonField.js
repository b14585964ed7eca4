import { MAX_REASON_LENGTH } from '../../../core/limits.js';
import Field from './Field.js';

export default function ReasonField(field) {
  return (
    <Field
      label="Reason"
      name="reason"
      maxLength={MAX_REASON_LENGTH}
      {...field}
    />
  );
}
