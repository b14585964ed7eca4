import { useState } from 'react';
import Button from './Button.js';

const STEP = 100;

/**
 * `columns` maps each title to a function that draws a row's cell. `onMore`, if
 * given, fetches the rows that follow these. `whole` shows every row at once.
 */
export default function Table({
  rows,
  columns,
  actions,
  empty,
  onMore,
  whole,
  rowKey = row => row.id,
}) {
  const [shown, setShown] = useState(whole ? Infinity : STEP);
  if (rows.length === 0) {
    return <p className="card empty">{empty}</p>;
  }

  const showMore = () => {
    if (onMore && shown + STEP > rows.length) {
      onMore();
    }
    setShown(Math.min(shown, rows.length) + STEP);
  };

  return (
    <>
      <table>
        <thead>
          <tr>
            {Object.keys(columns).map(title => (
              <th key={title} scope="col">
                {title}
              </th>
            ))}
            {actions && <th scope="col" aria-label="Actions" />}
          </tr>
        </thead>
        <tbody>
          {rows.slice(0, shown).map(row => (
            <tr key={rowKey(row)}>
              {Object.entries(columns).map(([title, cell]) => (
                <td key={title} data-label={title}>
                  {cell(row)}
                </td>
              ))}
              {actions && (
                <td className="actions">
                  <div className="row">{actions(row)}</div>
                </td>
              )}
            </tr>
          ))}
        </tbody>
      </table>
      {(rows.length > shown || onMore) && (
        <Button onClick={showMore}>Show more</Button>
      )}
    </>
  );
}
