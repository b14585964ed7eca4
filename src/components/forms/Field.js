import Input from './Input';
import Labelled from './Labelled';

export default function Field({ label, error, hint, ...props }) {
  return (
    <Labelled label={label} error={error} hint={hint}>
      <Input label={label} invalid={Boolean(error)} {...props} />
    </Labelled>
  );
}
