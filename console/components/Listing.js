import { useQuery } from '../queries.js';
import Loaded from './Loaded.js';
import Table from './Table.js';

/** A table of the list at `path`, or of those of its rows that pass `filter`. */
export default function Listing({ path, filter = () => true, ...table }) {
  return (
    <Loaded query={useQuery(path)}>
      {rows => <Table {...table} rows={rows.filter(filter)} />}
    </Loaded>
  );
}
