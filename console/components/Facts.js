/** `facts` maps labels to values. Those with no value are left out. */
export default function Facts({ facts }) {
  return (
    <dl className="card facts">
      {Object.entries(facts)
        .filter(([, value]) => value || value === 0)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
