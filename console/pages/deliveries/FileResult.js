import { Link } from 'react-router';
import { counted } from '../../../core/counted.js';
import Facts from '../../components/Facts.js';
import CodeLink from '../../components/goods/CodeLink.js';
import { usePlaceNames } from '../../queries.js';

const MAX_LOTS = 20;

const contentsOf = ({ pallets, cases, items }) =>
  Object.entries({ pallet: pallets, case: cases, item: items })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => counted(count, noun))
    .join(', ');

function lotsOf({ lots }) {
  const names = new Set(
    lots.map(({ lot = 'No lot', expiry }) =>
      expiry ? `${lot} (${expiry})` : lot,
    ),
  );
  const listed = Array.from(names).slice(0, MAX_LOTS).join(', ');
  return names.size > MAX_LOTS ? `${listed} and more` : listed;
}

function FoldedList({ tone, title, count, items }) {
  return (
    count > 0 && (
      <details className={`notice ${tone}`}>
        <summary>
          {count.toLocaleString('en')} {title}
        </summary>
        <ul>
          {items.map((item, at) => (
            <li key={at}>{item}</li>
          ))}
          {items.length < count && <li>…</li>}
        </ul>
      </details>
    )
  );
}

const linksTo = ({ count, keys }) => ({
  count,
  items: keys.map(key => <CodeLink value={key} />),
});

function Announced({ delivery }) {
  const placeName = usePlaceNames();
  const { id, docNumber, repeated, codeCount } = delivery;
  return (
    <>
      <div className={`notice ${repeated ? 'info' : 'success'}`} role="status">
        <p>
          Delivery <Link to={`/deliveries/${id}`}>{docNumber}</Link>
          {repeated
            ? ' was imported before, and is unchanged.'
            : `: ${counted(codeCount, 'code')}.`}
        </p>
      </div>
      <Facts
        facts={{
          From: placeName(delivery.sourceGln),
          To: placeName(delivery.destGln),
          Contents: contentsOf(delivery),
          Orders: delivery.orderNumbers.join(', '),
          'Lots (expiry)': lotsOf(delivery),
        }}
      />
      <FoldedList
        tone="warning"
        title="skipped: already in your stock or your containers, destroyed, or on the way from someone else."
        {...linksTo(delivery.skipped)}
      />
      <FoldedList
        tone="info"
        title="received before the file came."
        {...linksTo(delivery.alreadyReceived)}
      />
    </>
  );
}

function InError({ id, docNumber, isVoided }) {
  return (
    <div className={`notice ${isVoided ? 'info' : 'warning'}`} role="status">
      <p>
        The file declares an error in the earlier delivery{' '}
        <Link to={`/deliveries/${id}`}>{docNumber}</Link>.{' '}
        {isVoided
          ? 'That one is voided.'
          : 'Part of that one has arrived or is not in error, so it stands. Void it, or write off its rest.'}
      </p>
    </div>
  );
}

/** What a supplier's file announced, and what in it was ignored. */
export default function FileResult({ file }) {
  const { deliveries, inError, ignored, productsAdded, problem } = file;
  return (
    <>
      {problem && <p className="notice warning">{problem}</p>}
      {inError.map(delivery => (
        <InError key={delivery.id} {...delivery} />
      ))}
      {deliveries.map(delivery => (
        <Announced key={delivery.id} delivery={delivery} />
      ))}
      {productsAdded > 0 && (
        <p>The file's header named {counted(productsAdded, 'new product')}.</p>
      )}
      {ignored.map(({ reason, why, count, examples }) => (
        <FoldedList
          key={reason}
          tone={reason === 'other_event' ? 'info' : 'warning'}
          title={`ignored. ${why}`}
          count={count}
          items={examples.map(({ line, text }) => `Line ${line}: ${text}`)}
        />
      ))}
    </>
  );
}
