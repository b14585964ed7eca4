import { useTranslation } from 'react-i18next';
import { OPERATIONS } from '../../../core/index.js';
import { useDraft, useReference } from '../../store';

function wordFor({ kind, from, to }, op) {
  if (kind === 'counterpart') {
    return OPERATIONS[op].counterpart;
  }
  if (!to) {
    return `${kind}Gone`;
  }
  return kind === 'quantity' && !from ? 'quantityNew' : kind;
}

/** A sentence for each change to the draft's picking list. */
export default function useListChanges() {
  const { t } = useTranslation();
  const changes = useDraft(draft => draft.listChanges);
  const op = useDraft(draft => draft.event?.op);
  const { locations, partners, productsByGtin } = useReference();
  return changes.map(change => {
    const { gtin, altGtin, from, to } = change;
    return t(`listChange.${wordFor(change, op)}`, {
      from,
      to,
      altGtin,
      product: productsByGtin.get(gtin)?.name ?? t('code.gtinIs', { gtin }),
      place:
        [...locations, ...partners].find(({ gln }) => gln === to)?.name ?? to,
    });
  });
}
