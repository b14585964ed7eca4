import RowCauses from './RowCauses.js';

export default function Failure({ error, children }) {
  return (
    <div className="notice danger" role="alert">
      <p>{error.message}</p>
      {error.problems && <RowCauses rows={error.problems} />}
      {children}
    </div>
  );
}
