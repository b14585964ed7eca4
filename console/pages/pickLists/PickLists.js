import { Link } from 'react-router';
import { send } from '../../api.js';
import Action from '../../components/forms/Action.js';
import SpreadsheetImport from '../../components/forms/SpreadsheetImport.js';
import Listing from '../../components/Listing.js';
import Section from '../../components/Section.js';
import { usePlaceNames } from '../../queries.js';
import { capitalised } from '../../words.js';
import PickListActions from './PickListActions.js';
import PickListFields, { pickListOf } from './PickListFields.js';
import PickListStatus from './PickListStatus.js';

const total = ({ lines }, field) =>
  lines.reduce((sum, line) => sum + line[field], 0);

const columnsOf = placeName => ({
  Name: list => <Link to={`/picking/${list.id}`}>{list.name}</Link>,
  Operation: list => capitalised(list.op),
  Location: list => placeName(list.locationGln),
  Counterpart: list => placeName(list.counterpartGln),
  Lines: list => list.lines.length,
  Picked: list =>
    `${total(list, 'scannedQty')} of ${total(list, 'expectedQty')}`,
  Status: list => <PickListStatus list={list} />,
});

const actions = list => (
  <>
    <PickListActions list={list} />
    <Action
      label="Delete"
      title="Delete picking list"
      onSubmit={() => send('DELETE', `/picklists/${list.id}`)}
    >
      <p>
        {list.name} is removed from the console and from phones. Events are
        kept.
      </p>
    </Action>
  </>
);

export default function PickLists() {
  const columns = columnsOf(usePlaceNames());

  return (
    <Section
      main
      title="Picking lists"
      about="All open lists, and the 200 that ended last. An earlier one is linked from its events."
      actions={
        <>
          <SpreadsheetImport path="/picklists/import">
            Columns: List, Operation, Location, GTIN, Quantity and, if you wish,
            Counterpart and Order number. Each row is one line. An open list of
            the same name, operation and location is replaced.
          </SpreadsheetImport>
          <Action
            label="Add list"
            look="primary"
            title="Add picking list"
            submitLabel="Save"
            onSubmit={values => send('POST', '/picklists', pickListOf(values))}
          >
            <PickListFields />
          </Action>
        </>
      }
    >
      <Listing
        path="/picklists"
        columns={columns}
        actions={actions}
        empty="No picking lists yet. Add one, or import a spreadsheet."
      />
    </Section>
  );
}
