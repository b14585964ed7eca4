import { useState } from 'react';
import useSWRImmutable from 'swr/immutable';
import {
  CSV_TYPE,
  MAX_SPREADSHEET_MB,
  XLSX_TYPE,
} from '../../../core/spreadsheets.js';
import { sendFile, upload, withQuery } from '../../api.js';
import Loaded from '../Loaded.js';
import Action from './Action.js';
import Field from './Field.js';
import ImportReport from './ImportReport.js';

const CHARSETS = [
  ['UTF-8', 'Unicode (UTF-8)'],
  ['Windows-1252', 'Western European, Windows'],
  ['CP850', 'Western European, MS-DOS'],
  ['Macintosh', 'Western European, Macintosh'],
  ['Windows-1250', 'Central European, Windows'],
  ['Windows-1251', 'Cyrillic, Windows'],
  ['GB18030', 'Chinese, simplified'],
  ['Shift_JIS', 'Japanese'],
  ['UTF-16', 'Unicode (UTF-16)'],
];

// The server reads only .xlsx, and says so of the other kinds of workbook.
const isWorkbook = file => /\.(xls.?|ods|numbers)$/i.test(file.name);

const typeOf = ({ file, charset = 'UTF-8' }) =>
  isWorkbook(file) ? XLSX_TYPE : `${CSV_TYPE}; charset=${charset}`;

// Numbers each choice, so that none is answered with an earlier preview.
let choices = 0;

function usePreview(path, choice) {
  const { file, columns, number } = choice;
  return useSWRImmutable(
    file && [path, number],
    () =>
      sendFile(
        withQuery(path, { preview: true, columns }),
        file,
        typeOf(choice),
      ),
    { shouldRetryOnError: false },
  );
}

function ColumnChoices({ layout, chosen, isOpen, onChange }) {
  const fields = chosen ?? layout.columns.map(column => column.field);
  const options = layout.fields.map(({ field, title }) => [field, title]);
  return (
    <details open={isOpen}>
      <summary>Which column is which?</summary>
      <div className="columns">
        {layout.columns.map(({ title, sample }, at) => (
          <Field
            key={at}
            label={title || `Column ${at + 1}`}
            hint={sample}
            optional
            options={[['', 'Not used'], ...options]}
            value={fields[at]}
            onChange={event => onChange(fields.with(at, event.target.value))}
          />
        ))}
      </div>
    </details>
  );
}

const outcome = ({ added, updated }) => (
  <p className="notice success" role="status">
    {added.toLocaleString('en')} added, {updated.toLocaleString('en')} updated.
  </p>
);

/** A button whose dialog previews a spreadsheet, and then imports it at `path`. */
export default function SpreadsheetImport({ path, children }) {
  const [choice, setChoice] = useState({});
  const { file, charset, columns } = choice;
  const preview = usePreview(path, choice);
  const layout = (preview.data ?? preview.error ?? choice).layout;

  const choose = values => setChoice({ ...values, number: ++choices });
  const amend = values => choose({ ...choice, layout, ...values });

  return (
    <Action
      label="Import"
      look=""
      title="Import a spreadsheet"
      canSubmit={Boolean(preview.data)}
      onSubmit={() =>
        upload(withQuery(path, { columns }), file, typeOf(choice))
      }
      onClose={() => setChoice({})}
      outcome={outcome}
    >
      <p>{children}</p>
      <Field
        label="File"
        name="file"
        type="file"
        accept=".xlsx,.csv,.tsv,.txt"
        // Otherwise choosing the same file, now corrected, would be no change.
        onClick={event => {
          event.target.value = '';
          setChoice({});
        }}
        onChange={event => choose({ file: event.target.files[0] })}
        hint={`.xlsx or CSV, up to ${MAX_SPREADSHEET_MB} MB. If any row is wrong, nothing is imported.`}
      />
      {file && !isWorkbook(file) && (
        <Field
          label="Character set"
          options={CHARSETS}
          value={charset ?? 'UTF-8'}
          onChange={event => amend({ charset: event.target.value })}
          hint="Try another if accents look wrong below."
        />
      )}
      {layout?.columns.length > 0 && (
        <ColumnChoices
          layout={layout}
          chosen={columns}
          isOpen={Boolean(
            columns ?? (preview.error && !preview.error.problems),
          )}
          onChange={fields => amend({ columns: fields })}
        />
      )}
      {file && (
        <Loaded query={preview}>
          {report => <ImportReport report={report} />}
        </Loaded>
      )}
    </Action>
  );
}
