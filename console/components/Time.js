const FORMAT = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
});

export default function Time({ value, otherwise = null }) {
  if (!value) {
    return otherwise;
  }
  const date = new Date(value);
  return <time dateTime={date.toISOString()}>{FORMAT.format(date)}</time>;
}
