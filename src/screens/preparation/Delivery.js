import { useTranslation } from 'react-i18next';
import { receiptOf } from '../../../core/deliveries.js';
import Dropdown from '../../components/forms/Dropdown';
import { useDeliveries, useReference } from '../../store';
import { joinParts } from '../../utils/format';

const NONE = 'none';

/** The delivery that a receipt is checked against. It brings its source and number. */
export default function Delivery({ event, onChange }) {
  const { t } = useTranslation();
  const open = useDeliveries(deliveries => deliveries.open);
  const placeNames = useReference(reference => reference.placeNames);
  if (open.length === 0 || event.eventTime) {
    return null;
  }
  return (
    <Dropdown
      label={t('delivery.one')}
      placeholder={t('delivery.closed')}
      items={[
        { value: NONE, label: t('delivery.unannounced') },
        ...open.map(({ id, docNumber, sourceGln, orderNumber }) => ({
          value: id,
          label: docNumber,
          detail: joinParts(
            placeNames.get(sourceGln) ?? sourceGln,
            orderNumber,
          ),
        })),
      ]}
      value={event.deliveryId ?? NONE}
      onChange={chosen =>
        onChange(
          chosen === NONE
            ? { deliveryId: null }
            : receiptOf(open.find(({ id }) => id === chosen)),
        )
      }
    />
  );
}
