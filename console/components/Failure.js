export default function Failure({ error, children }) {
  return (
    <div className="notice danger" role="alert">
      <p>{error.message}</p>
      {error.problems && (
        <ul>
          {error.problems.map(({ row, cause }) => (
            <li key={row}>
              Row {row}: {cause}
            </li>
          ))}
        </ul>
      )}
      {children}
    </div>
  );
}
