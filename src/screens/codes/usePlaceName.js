import { useReference } from '../../store';

/** The name of one of the company's sites or partners, or else the GLN itself. */
export default function usePlaceName(gln) {
  return useReference(reference => reference.placeNames.get(gln) ?? gln);
}
