import { useQuery } from '../../queries.js';
import Loaded from '../Loaded.js';
import Field from './Field.js';

/** A select whose options are `optionsOf` the list at `path`. */
export default function Choice({ path, optionsOf, empty, ...field }) {
  return (
    <Loaded query={useQuery(path)}>
      {rows => {
        const options = optionsOf(rows);
        return (
          <Field
            {...field}
            options={options}
            hint={options.length === 0 && empty}
          />
        );
      }}
    </Loaded>
  );
}
