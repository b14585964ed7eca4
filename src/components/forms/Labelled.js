import Text from '../display/Text';
import Column from '../layout/Column';

/** A control with its label above, and its error or hint below. */
export default function Labelled({ label, error, hint, children }) {
  const note = error || hint;
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {children}
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="small"
          color={error ? 'dangerText' : 'textMuted'}
        >
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
