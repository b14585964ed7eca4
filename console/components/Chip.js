export default function Chip({ tone = 'info', children }) {
  return <span className={`chip ${tone}`}>{children}</span>;
}
