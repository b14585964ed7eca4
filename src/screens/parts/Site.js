import SiteBand from '../../components/SiteBand';
import { useReference } from '../../store';
import useSyncStatus from '../hooks/useSyncStatus';

export default function Site() {
  const location = useReference(reference => reference.location.name);
  return <SiteBand location={location} sync={useSyncStatus()} />;
}
