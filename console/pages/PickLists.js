import { send } from '../api.js';
import Action from '../components/Action.js';
import Chip from '../components/Chip.js';
import Listing from '../components/Listing.js';
import PickListFields, { pickListOf } from '../components/PickListFields.js';
import Section from '../components/Section.js';
import SpreadsheetImport from '../components/SpreadsheetImport.js';
import Time from '../components/Time.js';
import { usePlaceNames } from '../queries.js';
import { capitalised } from '../words.js';

const columnsOf = placeName => ({
  Name: list => <strong>{list.name}</strong>,
  Operation: list => capitalised(list.op),
  Location: list => placeName(list.locationGln),
  Counterpart: list => placeName(list.counterpartGln),
  Lines: list => list.lines.length,
  Units: list => list.lines.reduce((sum, line) => sum + line.expectedQty, 0),
  Status: list =>
    list.closedAt ? (
      <Chip>
        Picked <Time value={list.closedAt} />
      </Chip>
    ) : (
      <Chip tone="success">Open</Chip>
    ),
});

const actions = list => (
  <>
    {!list.closedAt && (
      <Action
        label="Edit"
        title="Edit picking list"
        submitLabel="Save"
        onSubmit={values =>
          send('PUT', `/picklists/${list.id}`, pickListOf(values))
        }
      >
        <PickListFields list={list} />
      </Action>
    )}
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
      actions={
        <>
          <SpreadsheetImport path="/picklists/import">
            Columns: List, Operation, Location, GTIN, Quantity and, if you wish,
            Counterpart. Each row is one line. An open list of the same name,
            operation and location is replaced.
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
