import { upload } from '../api.js';
import Action from './Action.js';
import Field from './Field.js';

const outcome = ({ added, updated, ignoredColumns }) => (
  <>
    <p className="notice success" role="status">
      {added} added, {updated} updated.
    </p>
    {ignoredColumns.length > 0 && (
      <p className="notice warning">
        These columns were not used: {ignoredColumns.join(', ')}.
      </p>
    )}
  </>
);

export default function CsvImport({ path, children }) {
  return (
    <Action
      label="Import CSV"
      look=""
      submitLabel="Import"
      onSubmit={({ file }) => upload(path, file)}
      outcome={outcome}
    >
      <p>{children}</p>
      <Field
        label="CSV file"
        name="file"
        type="file"
        accept=".csv,.tsv,.txt"
        hint="Up to 1 MB. If any row is wrong, nothing is imported."
      />
    </Action>
  );
}
