import { useReference } from '../../store';

export default function useProductName(gtin) {
  return useReference(reference => reference.productsByGtin.get(gtin)?.name);
}
