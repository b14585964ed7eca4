export default function RowCauses({ rows }) {
  return (
    <ul>
      {rows.map(({ row, cause }) => (
        <li key={row}>
          Row {row}: {cause}
        </li>
      ))}
    </ul>
  );
}
