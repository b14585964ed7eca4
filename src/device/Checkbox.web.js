const BOX = { width: 22, height: 22, margin: 0, pointerEvents: 'none' };

/** Display only: the row that holds it takes the press and tells its state. */
export default function Checkbox({ value, color }) {
  return (
    <input
      type="checkbox"
      checked={Boolean(value)}
      readOnly
      aria-hidden
      tabIndex={-1}
      style={{ ...BOX, accentColor: color }}
    />
  );
}
