import { withQuery } from '../../api.js';
import Facts from '../../components/Facts.js';
import Download from '../../components/forms/Download.js';
import CodeLink from '../../components/goods/CodeLink.js';
import EventTable from '../../components/goods/EventTable.js';
import LotLink from '../../components/goods/LotLink.js';
import Whereabouts from '../../components/goods/Whereabouts.js';
import Loaded from '../../components/Loaded.js';
import Section from '../../components/Section.js';
import Table from '../../components/Table.js';
import Time from '../../components/Time.js';
import { useList, usePlaceNames, useQuery } from '../../queries.js';
import HoldActions from './HoldActions.js';

const units = ({ count }) => count.toLocaleString('en');

const placeColumns = (placeName, locations) => ({
  Place: ({ gln }) => placeName(gln),
  State: ({ gln, state }) => (
    <Whereabouts gln={gln} state={state} locations={locations} />
  ),
  Units: units,
});

const CONTAINER_COLUMNS = {
  Container: ({ keys }) => <CodeLink value={keys[0]} />,
  Outermost: ({ keys }) => keys.length > 1 && <CodeLink value={keys.at(-1)} />,
};

export default function LotTrace({ trace }) {
  const { gtin, gtins, lot, places, containers, movements } = trace;
  const holds = useQuery('/holds');
  const locations = useList('/locations');
  const placeName = usePlaceNames();

  const where = placeColumns(placeName, locations);

  function actions(all) {
    const hold = all.find(
      h => !h.liftedAt && h.lot === lot && gtins.includes(h.gtin),
    );
    return (
      <>
        {hold && (
          <div className="notice danger" role="status">
            <strong>On hold: {hold.reason}</strong>
            <p>
              Placed by {hold.placedByName}, <Time value={hold.placedAt} />.
              {hold.allowedGlns.length > 0 &&
                ` It may still go to ${hold.allowedGlns.map(placeName).join(', ')}.`}
            </p>
          </div>
        )}
        <div className="row">
          <Download
            label="Download CSV"
            path={withQuery('/lots.csv', { gtin, lot })}
            filename={`lot-${lot}.csv`}
          />
          <HoldActions gtin={gtin} lot={lot} hold={hold} />
        </div>
      </>
    );
  }

  return (
    <>
      <Facts
        facts={{
          Product: trace.name,
          GTIN: gtins.join(', '),
          Lot: lot,
          Expiry: trace.expiries.join(', '),
          Units: places
            .reduce((sum, { count }) => sum + count, 0)
            .toLocaleString('en'),
          'Came from': trace.origins
            .map(origin => `${placeName(origin.gln)} (${units(origin)})`)
            .join(', '),
        }}
      />
      {trace.similarLots.map(other => (
        <div key={other} className="notice warning">
          <p>
            There is also a lot <LotLink gtin={gtin} lot={other} />, which
            differs only in capitals. It is traced and held separately.
          </p>
        </div>
      ))}
      <Loaded query={holds}>{actions}</Loaded>
      <Section title="Where it is">
        <Table
          rows={places}
          rowKey={({ gln, state }) => gln + state}
          columns={where}
          empty="No unit of this lot is on record. A hold would cover any that arrive."
        />
      </Section>
      {movements.length > 0 && (
        <Section title="Movements">
          <EventTable
            rows={movements}
            columns={{ 'Units of this lot': units }}
          />
        </Section>
      )}
      {containers.length > 0 && (
        <Section title="Containers">
          <Table
            rows={containers}
            rowKey={({ keys, gln, state }) => keys[0] + gln + state}
            columns={{ ...CONTAINER_COLUMNS, ...where }}
          />
        </Section>
      )}
    </>
  );
}
