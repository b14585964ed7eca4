export default function Tick({ label, hint, ...control }) {
  return (
    <label className="tick">
      <input type="checkbox" {...control} />
      <span>
        {label}
        {hint && <small>{hint}</small>}
      </span>
    </label>
  );
}
