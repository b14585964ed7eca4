import { whereaboutsOf } from '../../../core/whereabouts.js';
import Chip from '../Chip.js';

const TONES = { inStock: 'success', shipped: 'info', destroyed: 'danger' };

export default function Whereabouts({ state, gln, locations }) {
  const isOwnSite = locations.some(site => site.gln === gln);
  return (
    <Chip tone={TONES[state]}>{whereaboutsOf({ state, gln }, isOwnSite)}</Chip>
  );
}
