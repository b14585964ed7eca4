import Button from './Button.js';
import Failure from './Failure.js';

/** Shows an SWR query's failure or wait, and then `children(data)`. */
export default function Loaded({ query, children }) {
  const { data, error, mutate } = query;
  return (
    <>
      {error && (
        <Failure error={error}>
          {error.isTemporary && (
            <Button onClick={() => mutate()}>Try again</Button>
          )}
        </Failure>
      )}
      {data !== undefined && children(data)}
      {data === undefined && !error && (
        <p className="empty" role="status">
          Loading…
        </p>
      )}
    </>
  );
}
