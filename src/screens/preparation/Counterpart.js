import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { OPERATIONS } from '../../../core/index.js';
import { counterpartChoices } from '../../../core/scanning/preparation.js';
import { useReference } from '../../store';
import { MapPin } from '../../theme/icons';
import { joinParts } from '../../utils/format';
import useQuery from '../page/useQuery';
import ChoiceOrText from './ChoiceOrText';

/** One of the company's sites or partners, chosen by name, or any other GLN. */
export default function Counterpart({ event, error, onChange }) {
  const { t } = useTranslation();
  const { op, siteGln } = event;
  const locations = useReference(reference => reference.locations);
  const partners = useReference(reference => reference.partners);
  const { data: recent } = useQuery(
    useCallback(() => useReference.getState().recentCounterparts(op), [op]),
  );
  const items = useMemo(
    () =>
      counterpartChoices({ siteGln, locations, partners, recent }).map(
        ({ gln, name, kind }) => ({
          value: gln,
          label: name ?? gln,
          detail: joinParts(t(`counterpart.kind.${kind}`), name && gln),
        }),
      ),
    [t, siteGln, locations, partners, recent],
  );

  function choose(text) {
    const counterpartGln = text.replace(/\s/g, '');
    // Goods from another source are not that delivery.
    const leavesDelivery =
      event.deliveryId && counterpartGln !== event.counterpartGln;
    onChange({ counterpartGln, ...(leavesDelivery && { deliveryId: null }) });
  }

  return (
    <ChoiceOrText
      label={t(`counterpart.${OPERATIONS[op].counterpart}`)}
      placeholder={t('counterpart.choose')}
      items={items}
      otherLabel={t('counterpart.other')}
      field={{
        label: t('counterpart.gln'),
        hint: t('counterpart.glnHint'),
        icon: MapPin,
        inputMode: 'numeric',
      }}
      value={event.counterpartGln}
      error={error}
      onChange={choose}
    />
  );
}
