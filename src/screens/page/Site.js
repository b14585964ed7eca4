import { useReference } from '../../store';
import SiteBand from './SiteBand';
import useSyncStatus from './useSyncStatus';

export default function Site() {
  const location = useReference(reference => reference.location.name);
  return <SiteBand location={location} sync={useSyncStatus()} />;
}
