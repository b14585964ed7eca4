import { counted } from '../../../core/counted.js';
import { capitalised } from '../../words.js';
import Chip from '../Chip.js';
import RowCauses from '../RowCauses.js';

const TONES = { added: 'success', changed: 'info', replaced: 'warning' };

const unused = (what, names) =>
  names.length > 0 && (
    <p className="notice warning">
      These {what} are not used: {names.join(', ')}.
    </p>
  );

/** What an import would do. */
export default function ImportReport({ report }) {
  const { added, updated, unchanged, changes, warnings, warningCount } = report;
  const unlisted = added + updated - changes.length;
  return (
    <>
      <p className="notice info" role="status">
        {added.toLocaleString('en')} to add, {updated.toLocaleString('en')} to
        update, {unchanged.toLocaleString('en')} unchanged. Nothing is stored
        until you press Import.
      </p>
      {warningCount > 0 && (
        <div className="notice warning">
          <p>Check {counted(warningCount, 'row')}:</p>
          <RowCauses rows={warnings} />
        </div>
      )}
      {unused('columns', report.ignoredColumns)}
      {unused('sheets', report.ignoredSheets)}
      {changes.length > 0 && (
        <ul className="changes" aria-label="Changes" tabIndex={0}>
          {changes.map(({ action, name, detail }, at) => (
            <li key={at}>
              <div>
                <strong>{name}</strong>
                <small>{detail}</small>
              </div>
              <Chip tone={TONES[action]}>{capitalised(action)}</Chip>
            </li>
          ))}
          {unlisted > 0 && <li>And {unlisted.toLocaleString('en')} more.</li>}
        </ul>
      )}
    </>
  );
}
