import moment from 'moment';
import { Link } from 'react-router';
import { OPERATIONS } from '../../../core/operations.js';
import FilterForm from '../../components/forms/FilterForm.js';
import EventTable from '../../components/goods/EventTable.js';
import Loaded from '../../components/Loaded.js';
import Section from '../../components/Section.js';
import { useFilters, useList, usePages, usePlaces } from '../../queries.js';
import { optionsOf, placeOptions } from '../../words.js';
import ChangedShipments from './ChangedShipments.js';

const FIRST_STEPS = (
  <>
    No events yet. To start, add a <Link to="/locations">location</Link> and an{' '}
    <Link to="/users">operator</Link>, then{' '}
    <Link to="/invitations">invite</Link> their phone.
  </>
);

const FLAG_CHOICES = [
  ['open', 'To deal with'],
  ['any', 'Flagged only'],
];

const choice = (label, options) => ({
  label,
  options: [['', 'All'], ...options],
});

const queryOf = ({ flags, firstDay, lastDay, ...others }) => ({
  ...others,
  open: flags === 'open',
  flagged: flags === 'any',
  from: firstDay && moment(firstDay).toISOString(),
  before: lastDay && moment(lastDay).add(1, 'day').toISOString(),
});

export default function Events() {
  const [filters] = useFilters();
  const places = usePlaces();
  const locations = useList('/locations');
  const users = useList('/users');
  const operators = users.filter(user => user.role === 'operator');

  return (
    <Section main title="Events">
      <ChangedShipments />
      <FilterForm
        fields={{
          op: choice('Operation', optionsOf(Object.keys(OPERATIONS))),
          siteGln: choice('Location', placeOptions(locations, 'gln')),
          counterpartGln: choice('Counterpart', placeOptions(places, 'gln')),
          userId: choice(
            'Operator',
            operators.map(({ id, name }) => [id, name]),
          ),
          flags: choice('Flags', FLAG_CHOICES),
          firstDay: { label: 'First day', type: 'date', max: '9999-12-30' },
          lastDay: { label: 'Last day', type: 'date', max: '9999-12-30' },
          document: { label: 'Document or order number', type: 'search' },
        }}
      />
      <Loaded query={usePages('/events', queryOf(filters), 'events')}>
        {page => (
          <EventTable
            {...page}
            empty={
              Object.values(filters).some(Boolean)
                ? 'No event matches these filters.'
                : FIRST_STEPS
            }
          />
        )}
      </Loaded>
    </Section>
  );
}
