import { counted } from '../../../core/counted.js';
import { NOWHERE } from '../../../core/deliveries/stepFunctions.js';
import { labelOf } from '../../../core/gs1/index.js';
import { usePlaceNames, useQuery } from '../../queries.js';
import { FLAGS } from '../../words.js';
import Loaded from '../Loaded.js';

const PLACES = {
  inStock: 'in stock at',
  shipped: 'shipped to',
  destroyed: 'destroyed at',
};

const list = (title, count, items) =>
  count > 0 && (
    <div className="stack">
      <strong>{title}</strong>
      {items}
      {count > items.length && (
        <p className="muted">And {count - items.length} more.</p>
      )}
    </div>
  );

/** What the void at `path` would change, as stock stands now. */
export default function VoidPreview({ path }) {
  const placeName = usePlaceNames();

  const describe = entry =>
    entry
      ? [
          entry.siteGln === NOWHERE
            ? 'written off'
            : `${PLACES[entry.state]} ${placeName(entry.siteGln)}`,
          entry.parentKey && `in ${labelOf(entry.parentKey)}`,
          entry.lot && `lot ${entry.lot}`,
          entry.expiry && `expiry ${entry.expiry}`,
        ]
          .filter(Boolean)
          .join(', ')
      : 'not on record';

  const preview = ({ codeCount, codes, contents, eventCount, events }) => (
    <>
      {codeCount === 0 && <strong>Present stock does not change.</strong>}
      {list(
        `This changes ${counted(codeCount, 'code')}${contents > 0 ? `, with ${contents.toLocaleString('en')} more inside` : ''}`,
        codeCount,
        codes.map(({ key, from, to }) => (
          <div key={key}>
            <div className="code">{labelOf(key)}</div>
            <div className="muted">Now {describe(from)}</div>
            <div>Afterwards {describe(to)}</div>
          </div>
        )),
      )}
      {list(
        `It affects ${counted(eventCount, 'later event')}`,
        eventCount,
        events.map(({ id, docNumber, flags }) => (
          <div key={id}>
            {docNumber}:{' '}
            {flags.map(({ flag }) => FLAGS[flag]).join(', ') || 'no flags'}
          </div>
        )),
      )}
    </>
  );

  return <Loaded query={useQuery(path)}>{preview}</Loaded>;
}
