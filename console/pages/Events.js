import { Link } from 'react-router';
import { OPERATION_NAMES } from '../../core/operations.js';
import EventTable from '../components/EventTable.js';
import Field from '../components/Field.js';
import Loaded from '../components/Loaded.js';
import Section from '../components/Section.js';
import { useFilters, usePages, useQuery } from '../queries.js';
import { optionsOf, placeOptions } from '../words.js';

const FIRST_STEPS = (
  <>
    No events yet. To start, add a <Link to="/locations">location</Link> and an{' '}
    <Link to="/users">operator</Link>, then{' '}
    <Link to="/invitations">invite</Link> their phone.
  </>
);

export default function Events() {
  const [{ op, siteGln, flagged }, setFilters] = useFilters();
  const filters = { op, siteGln, flagged };
  const { data: locations = [] } = useQuery('/locations');

  const filter = (label, name, options) => (
    <Field
      label={label}
      optional
      options={[['', 'All'], ...options]}
      value={filters[name] ?? ''}
      onChange={event => setFilters({ [name]: event.target.value })}
    />
  );

  return (
    <Section main title="Events">
      <div className="filters">
        {filter('Operation', 'op', optionsOf(OPERATION_NAMES))}
        {filter('Location', 'siteGln', placeOptions(locations, 'gln'))}
        {filter('Flags', 'flagged', [['true', 'Flagged only']])}
      </div>
      <Loaded query={usePages('/events', filters, 'events')}>
        {page => (
          <EventTable
            {...page}
            empty={
              op || siteGln || flagged
                ? 'No event matches these filters.'
                : FIRST_STEPS
            }
          />
        )}
      </Loaded>
    </Section>
  );
}
