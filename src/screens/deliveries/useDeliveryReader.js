import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createSight } from '../../../core/index.js';
import { buzz, useDeliveries, useStock } from '../../store';
import { reasonText } from '../../utils/scanMessages';
import { showError, showToast } from '../../utils/toast';
import useReceive from './useReceive';

/** Opens the receipt of the delivery that a label belongs to, or else says `refusal`. */
export default function useDeliveryReader(refusal) {
  const { t } = useTranslation();
  const [receive] = useReceive();
  const [isPresented] = useState(createSight);

  async function openDelivery(read) {
    const reading = useStock.getState().read(read);
    const { ok, key } = reading;
    // The camera also sees a pallet label's other barcodes, which name no unit.
    const isIgnored = () => (ok && !key) || !isPresented(read.text, Date.now());
    if (read.source === 'camera' && isIgnored()) {
      return;
    }
    const delivery = key && (await useDeliveries.getState().deliveryOf(key));
    if (delivery) {
      await receive(delivery, read);
    } else {
      buzz('refused');
      showToast('danger', ok ? refusal : reasonText(t, reading));
    }
  }

  return read => openDelivery({ source: 'camera', ...read }).catch(showError);
}
