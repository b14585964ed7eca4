import LoadFailure from './LoadFailure';
import Loading from './Loading';

/** Stands in for a query that has no data yet. */
export default function Awaiting({ query: { error, retry } }) {
  return error ? <LoadFailure onRetry={retry} /> : <Loading />;
}
